import { execFile } from 'node:child_process';
import { copyFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { testDevice } from '../support/library';
import { startSite } from '../support/site';

const RUN = `(await import(${JSON.stringify(pathToFileURL('scripts/generators/model.mjs'))})).default()`;

/** An empty checkout whose hub is a local site. */
async function checkout() {
  const [{ folder }, hub] = [testDevice(), await startSite()];
  onTestFinished(() => hub.close());
  copyFileSync('LICENSE', join(folder, 'LICENSE'));
  async function generate(more = {}) {
    const options = { cwd: folder, env: { HF_ENDPOINT: hub.url('/hub'), ...more } };
    const { stderr } = await promisify(execFile)(
      process.execPath,
      ['--input-type=module', '-e', RUN],
      options,
    );
    expect(statSync(join(folder, 'public/generated/meaning.model')).size).toBe(0);
    return stderr;
  }
  return { hub, generate };
}

test('without the hub, the build goes on, says what it left out, and does not ask again at once', async () => {
  const { hub, generate } = await checkout();
  expect(await generate({ READ_LATER_MODEL: 'off' })).toMatch(/left out.*no search by meaning/);
  expect(hub.requests).toHaveLength(0);
  expect(await generate()).toMatch(/left out.*status 404/);
  expect(await generate()).toMatch(/left out.*status 404/);
  expect(hub.requests).toHaveLength(1);

  const other = await checkout();
  other.hub.serve(hub.requests[0]!.path, '{}');
  expect(await other.generate()).toMatch(/left out.*pinned hash/);
});
