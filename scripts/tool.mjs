// A maintainer's way into the app's core: runs tools/verbs/VERB.ts. See docs/measurements.md.
import { readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { bundleForNode } from './bundle-for-node.mjs';

const verbs = readdirSync('tools/verbs').flatMap((file) => /^(\w+)\.ts$/.exec(file)?.[1] ?? []);
const [verb, ...files] = process.argv.slice(2);

if (verbs.includes(verb)) {
  const { run } = await import(pathToFileURL(await bundleForNode(`tools/verbs/${verb}.ts`)).href);
  await run(files);
} else {
  console.error(`Usage: npm run -s tool -- ${verbs.join('|')} FILE...`);
  process.exitCode = 2;
}
