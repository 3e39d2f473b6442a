import { type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';
import { AppError } from '../../errors';
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES, refuseOversized } from '../limits';

export interface Zip {
  /** The paths that match, with the numbers in them in numeric order. */
  find(pattern: RegExp): string[];
  /** Unpacked. Undefined when there is no such file. */
  sizeOf(path: string): number | undefined;
  /** Unpacks these files and no others. Each call goes through the whole directory, so ask for many at once. */
  read(paths: readonly string[]): Map<string, Uint8Array>;
}

/** What a Mac adds when it zips a folder. */
const HIDDEN = /(?:^|\/)(?:__MACOSX\/|\.[^/])/;

export function isZip(start: Uint8Array): boolean {
  return start[0] === 0x50 && start[1] === 0x4b && (start[2] === 3 || start[2] === 5);
}

/** Checks the sizes that the zip states before anything is unpacked. fflate keeps no more than those. */
export function openZip(bytes: Uint8Array): Zip {
  const sizes = new Map<string, number>();
  let totalBytes = 0;
  unzip(bytes, ({ name, originalSize }) => {
    if (!HIDDEN.test(pathOf(name))) sizes.set(pathOf(name), originalSize);
    totalBytes += originalSize;
    return false;
  });
  refuseOversized('Unpacked, this zip', totalBytes, MAX_UNPACKED_BYTES);

  return {
    find: (pattern) =>
      [...sizes.keys()]
        .filter((path) => pattern.test(path))
        .map((path) => ({ path, key: path.replace(/\d+/g, (digits) => digits.padStart(16, '0')) }))
        .sort((a, b) => (a.key < b.key ? -1 : 1))
        .map(({ path }) => path),
    sizeOf: (path) => sizes.get(path),
    read(paths) {
      const files = new Map<string, Uint8Array>(paths.map((path) => [path, new Uint8Array()]));
      if (files.size === 0) return files;
      const wantedBytes = [...files.keys()].reduce((sum, path) => sum + (sizes.get(path) ?? 0), 0);
      refuseOversized('A part of this zip', wantedBytes, MAX_FILE_BYTES);
      for (const [name, file] of Object.entries(unzip(bytes, ({ name }) => files.has(pathOf(name))))) {
        files.set(pathOf(name), file);
      }
      return files;
    },
  };
}

/** PowerShell writes backslashes. */
function pathOf(name: string): string {
  return name.replaceAll('\\', '/');
}

function unzip(bytes: Uint8Array, filter: (file: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw new AppError(
      'damaged',
      'This zip is cut off, damaged or locked with a password. Download it again.',
      {
        cause,
      },
    );
  }
}
