import { join, parse } from 'node:path';
import { build } from 'esbuild';

/**
 * Bundles a TypeScript program into one file under .cache and returns its path. A bundle needs no
 * loader, so it also runs under `node --jitless`, which has no WebAssembly.
 */
export async function bundleForNode(entry) {
  const { dir, name } = parse(entry);
  const outfile = join('.cache', 'node', dir, `${name}.mjs`);
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    sourcemap: 'inline',
    logLevel: 'error',
  });
  return outfile;
}
