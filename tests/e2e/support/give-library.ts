import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Device } from '../../../src/core/db/open-library';

const INSTALLER = `
  import { databaseFolder } from './database-files';
  import { seal, withVault } from './vault';
  document.body.innerHTML = '<input type="file" multiple>';
  window.install = async (key) => {
    const sealed = await seal(Uint8Array.from(key));
    await withVault((vault) => vault.put('keys', sealed, 'library'));
    for (const file of document.querySelector('input').files) {
      const copy = await (await databaseFolder()).getFileHandle(file.name, { create: true });
      await file.stream().pipeTo(await copy.createWritable());
    }
  };`;

/** Puts a closed library that was made under Node, and its key, into the browser's storage. */
export async function giveLibrary(
  page: Page,
  { folder, keyStore }: Device & { folder: string },
): Promise<void> {
  const { outputFiles } = buildSync({
    stdin: { contents: INSTALLER, resolveDir: 'src/platform/web' },
    bundle: true,
    write: false,
  });
  await page.goto('/app.webmanifest');
  await page.evaluate(outputFiles.map(({ text }) => text).join(''));
  await page.locator('input').setInputFiles(['library.db', 'files.db'].map((name) => join(folder, name)));
  await page.evaluate(`install([${Buffer.from((await keyStore.read()) ?? '', 'hex').join()}])`);
}
