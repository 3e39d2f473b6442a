import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
// Only Metro's number for the file. A development build cannot resolve an asset through `import()`.
import MODEL from '../../public/generated/meaning.model';

/** The embedding model that the build bundled. */
export async function readModelFile(): Promise<ArrayBuffer> {
  // In a release build this reaches no network: Android copies the file out of the app's package.
  const { localUri, uri } = await Asset.fromModule(MODEL).downloadAsync();
  return new File(localUri ?? uri).arrayBuffer();
}
