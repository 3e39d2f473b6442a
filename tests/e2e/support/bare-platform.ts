import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { AppError } from '../../../src/core/errors';
import type { SqlConnection, SqlStore } from '../../../src/core/ports';

declare global {
  interface Window {
    platform: typeof import('../../../src/platform/sql.web') &
      typeof import('../../../src/platform/instance.web') &
      typeof import('../../../src/platform/key-store.web');
    connections: SqlConnection[];
  }
}

/** Opens a page of the app's origin that has `window.platform`, and no app to compete with it. */
export async function openBarePlatform(page: Page): Promise<void> {
  const contents = ['sql', 'instance', 'key-store'].map((name) => `export * from './${name}.web';`).join('');
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: 'src/platform' },
    bundle: true,
    globalName: 'window.platform',
    write: false,
  });
  await page.goto('/app.webmanifest');
  await page.evaluate(`${outputFiles[0]!.text}; window.connections = [];`);
}

/** The page's SqlStore, driven from the test. */
export function sqlStoreOf(page: Page): SqlStore {
  return {
    async open(name, keyHex) {
      const opened = await page.evaluate(
        ([name, keyHex]) =>
          window.platform.sqlStore.open(name, keyHex).then(
            (connection) => window.connections.push(connection) - 1,
            ({ code, message }: AppError) => ({ code, message }),
          ),
        [name, keyHex] as const,
      );
      if (typeof opened !== 'number') throw new AppError(opened.code, opened.message);
      return {
        execute: (sql, parameters) =>
          page.evaluate(([id, sql, parameters]) => window.connections[id]!.execute(sql, parameters), [
            opened,
            sql,
            parameters,
          ] as const),
        close: () => page.evaluate((id) => window.connections[id]!.close(), opened),
      };
    },
    exists: (name) => page.evaluate((name) => window.platform.sqlStore.exists(name), name),
    rename: (...names) => page.evaluate((names) => window.platform.sqlStore.rename(...names), names),
    remove: (name) => page.evaluate((name) => window.platform.sqlStore.remove(name), name),
    list: () => page.evaluate(() => window.platform.sqlStore.list()),
  };
}
