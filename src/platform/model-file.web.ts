import { readOwnFile } from './network.web';

export function readModelFile(): Promise<ArrayBuffer> {
  return readOwnFile('/generated/meaning.model');
}
