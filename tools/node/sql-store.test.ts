import { test } from 'vitest';
import { SQL_STORE_CONTRACT } from '../../tests/contracts/sql-store';
import { testDevice } from '../../tests/support/library';
import { createSqlStore } from './sql-store';

for (const [name, check] of Object.entries(SQL_STORE_CONTRACT)) {
  test(`Node's SQL store ${name}`, () => check(createSqlStore(testDevice().folder)));
}
