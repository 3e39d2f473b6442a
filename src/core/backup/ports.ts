// What backups need of the device, beyond core/ports.ts.
import type { FileSink, FileSource, SqlConnection, SqlStore } from '../ports';

/** A SqlStore whose databases can also travel as files. */
export interface PortableSqlStore extends SqlStore {
  /** Like `open`, but with SQLCipher 4's own key derivation, and without a journal. */
  openWithPassphrase(name: string, passphrase: string): Promise<SqlConnection>;
  /** The bytes of a closed database. Releasing them leaves it in place. */
  readFile(name: string): Promise<FileSource>;
  /** Makes a database from its bytes. */
  writeFile(name: string): Promise<FileSink>;
}

export interface BackupDevice {
  sqlStore: PortableSqlStore;
  /** The system's own: one written in JavaScript is far too slow without a JIT. */
  sha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>;
}

/** A folder that the owner picked. A file's `id` means something only to the folder that gave it. */
export interface BackupFolder {
  create(name: string): Promise<{ id: string; sink: FileSink }>;
  open(id: string): Promise<FileSource>;
  /** A missing file is no error. */
  remove(id: string): Promise<void>;
}

export interface PickedFolder {
  /** Opens the folder again, also after a restart. */
  token: string;
  name: string;
}

export interface BackupFolders {
  /** False in a browser that gives pages no folders. */
  readonly supported: boolean;
  /** Null when the owner cancelled. */
  pick(): Promise<PickedFolder | null>;
  /** Null when the folder is gone or closed to the app. With `mayAsk`, the system may ask the owner. */
  open(token: string, mayAsk: boolean): Promise<BackupFolder | null>;
  /** Drops what is kept outside the library about picked folders. */
  forget(): Promise<void>;
}
