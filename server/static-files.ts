import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { extname, join, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import mime from 'mime';
import { contentSecurityPolicy } from './policy';
import { refuse } from './refuse';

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

  const type = mime.getType(file.path) ?? 'application/octet-stream';
  response.setHeader('content-type', type.startsWith('text/') ? `${type}; charset=utf-8` : type);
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
