// A recording waits here, encrypted piece by piece, until it is in the library.
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';
import type { Recording } from '../../core/capture/save-memo';
import { joinBytes } from '../../core/files/bytes';
import { seal, type Sealed, unseal } from './vault';

export type RecordingDetails = Omit<Recording, 'read' | 'remove'>;

interface Recordings extends DBSchema {
  pieces: { key: number; value: RecordingDetails & { sound: Sealed }; indexes: { uuid: string } };
}

export async function addPiece(details: RecordingDetails, piece: Blob): Promise<void> {
  const sound = await seal(await piece.arrayBuffer());
  await withRecordings((db) => db.add('pieces', { ...details, sound }));
}

export function removePieces(uuid: string): Promise<void> {
  return withRecordings(async (db) => {
    const { store, done } = db.transaction('pieces', 'readwrite');
    const keys = await store.index('uuid').getAllKeys(uuid);
    await Promise.all([...keys.map((key) => store.delete(key)), done]);
  });
}

export async function readRecordings(): Promise<Recording[]> {
  const pieces = await withRecordings((db) => db.getAll('pieces'));
  const lastPieces = new Map(pieces.map((piece) => [piece.uuid, piece]));
  return [...lastPieces.values()].map(({ sound, ...details }) => ({
    ...details,
    async read() {
      const own = pieces.filter(({ uuid }) => uuid === details.uuid);
      return joinBytes(
        await Promise.all(own.map(async (piece) => new Uint8Array(await unseal(piece.sound)))),
      );
    },
    remove: () => removePieces(details.uuid),
  }));
}

async function withRecordings<T>(work: (db: IDBPDatabase<Recordings>) => Promise<T>): Promise<T> {
  const db = await openDB<Recordings>('recordings', 1, {
    upgrade: (created) =>
      created.createObjectStore('pieces', { autoIncrement: true }).createIndex('uuid', 'uuid'),
  });
  return work(db).finally(() => db.close());
}
