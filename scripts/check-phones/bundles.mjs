import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { check, runScript, WORKSPACE } from './workspace.mjs';

const HERMES_MAGIC = 'c61fbc03c103191f';
const NOT_FOR_PHONES = /wa-sqlite|react-native-web\/|src\/platform\/web\/|^\/(tests|tools|server)\//;

// The Hermes compiler is published for Linux on x64 only.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

export function checkBundles() {
  // One run, in which Metro starts once and the two compilations go side by side.
  const output = join(WORKSPACE, 'bundles');
  const flags = ['--platform', 'android', '--platform', 'ios', '--source-maps', '--output-dir', output];
  runScript('expo/bin/cli', ['export', ...flags, ...(hasCompiler ? [] : ['--no-bytecode'])]);
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));

  for (const platform of ['android', 'ios']) {
    const result = hasCompiler ? 'compiles to Hermes bytecode' : 'bundles';
    check(`${platform}: the app ${result}, without browser or test code`, () => {
      const bundle = join(output, fileMetadata[platform].bundle);
      if (hasCompiler) assert.equal(readFileSync(bundle).toString('hex', 0, 8), HERMES_MAGIC);
      const assetTypes = fileMetadata[platform].assets.map(({ ext }) => ext);
      for (const type of ['ttf', 'model', 'wav']) assert.ok(assetTypes.includes(type), `No .${type} asset`);

      const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
      assert.ok(sources.some((path) => path.endsWith('src/platform/sql.ts')));
      assert.deepEqual(
        sources.filter((path) => NOT_FOR_PHONES.test(path)),
        [],
      );
    });
  }
}
