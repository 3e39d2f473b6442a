import { File } from 'expo-file-system';
import { getResolvedSharedPayloadsAsync, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSource, IncomingShare } from '../../core/ports';
import { openFileSource } from './file-source';

export async function readShare(payloads: SharePayload[]): Promise<IncomingShare> {
  const words = payloads.filter((payload) => !isFile(payload));
  const link = words.find(({ shareType }) => shareType === 'url');
  const text = words.flatMap((payload) => (payload === link ? [] : payload.value)).join('\n');
  return { url: link?.value, text: text || undefined, files: await readFiles(payloads) };
}

/** Whether these payloads are what the system's slot holds. */
export function isWaiting(payloads: SharePayload[], slot = getSharedPayloads()): boolean {
  return (
    slot.length === payloads.length && slot.every(({ value }, index) => value === payloads[index]?.value)
  );
}

async function readFiles(payloads: SharePayload[]): Promise<FileSource[]> {
  // Android tells a file's name only by resolving, which reads whatever is in the slot and would request a
  // link that is there. iOS has already copied each file under its name.
  const canResolve = Platform.OS === 'android' && payloads.every(isFile) && isWaiting(payloads);
  const resolved = canResolve ? await getResolvedSharedPayloadsAsync().catch(() => []) : [];

  return payloads.filter(isFile).map(({ value, mimeType }) => {
    const details = resolved.find((payload) => payload.value === value);
    // Android hides a failed copy. The sender's own file stays readable while the app is open.
    const copy = details?.contentUri ? new File(details.contentUri) : null;
    const file = copy?.exists ? copy : new File(value);
    return openFileSource(file, { name: details?.originalName ?? file.name, mimeType: mimeType ?? null });
  });
}

function isFile({ shareType }: SharePayload): boolean {
  return shareType !== 'text' && shareType !== 'url';
}
