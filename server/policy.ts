import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * The app may load and reach only itself. Sandboxed `srcdoc` pages inherit this policy on top of
 * their own, so it lists the hashes of their inline scripts, which the build has collected.
 */
export async function contentSecurityPolicy(root: string): Promise<string> {
  const hashes = JSON.parse(await readFile(join(root, 'script-hashes.json'), 'utf8')) as string[];
  return [
    "default-src 'none'",
    ["script-src 'self' 'wasm-unsafe-eval'", ...hashes.map((hash) => `'${hash}'`)].join(' '),
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "font-src 'self' blob: data:",
    "media-src 'self' blob: data:",
    "connect-src 'self' blob: data:",
    "worker-src 'self' blob:",
    "manifest-src 'self'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}
