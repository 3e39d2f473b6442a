import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** The embedding model that the build bundled. */
export async function readModelFile(): Promise<ArrayBuffer> {
  const { default: module } = await import('../../public/generated/meaning.model');
  // In a release build this reaches no network: Android copies the file out of the app's package.
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).arrayBuffer();
}
