import type { Device } from '../../../src/core/db/open-library';
import type { SqlConnection, SqlResult } from '../../../src/core/ports';
import { createDevice } from '../../../tools/node/device';
import { fakeClock } from '../../support/clock';
import { KEY } from './workloads';

export interface Write {
  connection: SqlConnection;
  isInTransaction: boolean;
  /** A COMMIT, or a write outside a transaction. */
  reachesDisk: boolean;
  run(): Promise<SqlResult>;
}

const WRITE =
  /^\s*(insert|update|delete|replace|create|drop|alter|commit|vacuum|with\b[^]*\b(insert|update|delete)|pragma (user_version =|incremental_vacuum|wal_checkpoint))/i;

/** A device whose clock stands still, and whose writing statements all go through `around`. */
export function watchedDevice(folder: string, around = (write: Write) => write.run()): Device {
  const { sqlStore, keyStore } = createDevice(folder, KEY);
  async function open(name: string, key: string): Promise<SqlConnection> {
    const connection = await sqlStore.open(name, key);
    let isInTransaction = false;
    return {
      close: connection.close,
      execute(sql, parameters) {
        const run = () => connection.execute(sql, parameters);
        const write = { connection, isInTransaction, reachesDisk: !isInTransaction || sql === 'COMMIT', run };
        if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
        return WRITE.test(sql) ? around(write) : run();
      },
    };
  }
  return { sqlStore: { ...sqlStore, open }, keyStore, clock: fakeClock() };
}
