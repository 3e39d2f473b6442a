import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { extname, join, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { contentSecurityPolicy } from './policy';
import { refuse } from './refuse';

const TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.txt': 'text/plain; charset=utf-8',
  '.wasm': 'application/wasm',
  '.webmanifest': 'application/manifest+json',
  '.woff2': 'font/woff2',
};

/** Sends a file of the build. A path without an extension, such as /share, gets the app's page. */
export async function serveFile(
  root: string,
  pathname: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const isPage = extname(pathname) === '';
  const file = await findFile(root, isPage ? '/index.html' : pathname);
  if (!file) return refuse(response, 404, 'Not found.');

  const extension = extname(file.path);
  response.setHeader('content-type', TYPES[extension] ?? 'application/octet-stream');
  response.setHeader('content-security-policy', await contentSecurityPolicy(root));
  // The page stays out of the browser's cache, since its address may hold a share.
  if (!isPage) {
    response.setHeader('cache-control', 'no-cache');
    response.setHeader('etag', file.etag);
    if (request.headers['if-none-match'] === file.etag) {
      response.writeHead(304).end();
      return;
    }
  }
  response.setHeader('content-length', file.size);
  await pipeline(createReadStream(file.path), response);
}

async function findFile(
  root: string,
  pathname: string,
): Promise<{ path: string; size: number; etag: string } | null> {
  try {
    const path = join(root, decodeURIComponent(pathname));
    if (!path.startsWith(join(root, sep))) return null;
    const stats = await stat(path);
    // npm gives every installed file the same mtime; ctime tells one release from the next.
    return stats.isFile() ? { path, size: stats.size, etag: `"${stats.size}-${stats.ctimeMs}"` } : null;
  } catch {
    // A malformed path names no file either.
    return null;
  }
}
