import { readdirSync } from 'node:fs';

/**
 * Runs every script in generators/. Each default export writes ignored files that the source
 * imports or serves, and returns quickly when they are up to date.
 */
export async function generate() {
  const folder = new URL('generators/', import.meta.url);
  for (const name of readdirSync(folder).filter((file) => file.endsWith('.mjs'))) {
    const { default: generator } = await import(new URL(name, folder).href);
    await generator();
  }
}
