// A maintainer's way into the app's core: `npm run -s tool -- VERB FILE...`. See docs/measurements.md.
type Verb = () => Promise<{ run: (files: string[]) => Promise<void> }>;

const verbs: Record<string, Verb> = {
  extract: () => import('./verbs/extract'),
  search: () => import('./verbs/search'),
};

const [name = '', ...files] = process.argv.slice(2);
const verb = verbs[name];
if (verb) {
  await (await verb()).run(files);
} else {
  console.error(`Usage: npm run -s tool -- ${Object.keys(verbs).join('|')} FILE...`);
  process.exitCode = 2;
}

export {};
