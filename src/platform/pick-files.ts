import {
  type DocumentPickerResponse,
  keepLocalCopy,
  pick,
  types as systemTypes,
} from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { AppError } from '../core/errors';
import { safeFileName } from '../core/files/file-name';
import type { FileSource } from '../core/ports';
import { unlessCancelled } from './phone/document-dialog';
import { openFileSource } from './phone/file-source';

export interface PickOptions {
  multiple: boolean;
  /** Any file when left out. */
  types?: ('images' | 'video' | 'audio' | 'pdf')[];
}

/** Empty when the owner cancelled. Release each file, which deletes the picker's copy. */
export async function pickFiles({ multiple, types }: PickOptions): Promise<FileSource[]> {
  const type = types?.map((name) => systemTypes[name]);
  const documents = (await unlessCancelled(pick({ allowMultiSelection: multiple, type }))) ?? [];

  const files: FileSource[] = [];
  try {
    for (const document of documents) files.push(await copyDocument(document));
  } catch (error) {
    await Promise.all(files.map((file) => file.release()));
    throw error;
  }
  return files;
}

/** Pictures and videos from the system's own picker, which needs no permission. Empty when cancelled. */
export async function pickFromGallery(): Promise<FileSource[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    // These two keep the original bytes.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return galleryFiles(result);
}

/** What the owner chose in the gallery while Android had closed the app behind it. Ask once at start. */
export async function takeInterruptedPick(): Promise<FileSource[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? galleryFiles(result) : [];
}

/** A cloud provider's file may be a pipe of unknown size, so it is read from a local copy. */
async function copyDocument({ uri, name, type, size }: DocumentPickerResponse): Promise<FileSource> {
  const fileName = safeFileName(name ?? '');
  const details = { name: name ?? fileName, mimeType: type };
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName }], destination: 'cachesDirectory' });

  if (copy.status === 'success') {
    const file = new File(copy.localUri);
    return openFileSource(file, { ...details, copy: file });
  }
  // Android reports the copy of an empty file as a failure.
  if (size === 0) return openFileSource(new File(uri), details);
  throw new AppError(
    'unreadable-file',
    'The file could not be read. It may be offline, or the device full.',
    {
      cause: copy.copyError,
    },
  );
}

function galleryFiles({ assets }: ImagePickerResult): FileSource[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const file = new File(uri);
    return openFileSource(file, { name: fileName ?? file.name, mimeType: mimeType ?? null, copy: file });
  });
}
