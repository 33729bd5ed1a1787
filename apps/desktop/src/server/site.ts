import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { extname, join } from 'node:path';
import { attempt } from '@group-music/protocol';

interface SiteFile {
  readonly bytes: Buffer;
  readonly type: string;
  readonly etag: string;
}

/** The web build by URL path. Requests never touch the disk, so none can leave the build, and a rebuild disturbs no one. */
export type Site = ReadonlyMap<string, SiteFile>;

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.ico': 'image/x-icon',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

/** A test's stand-in for SoundCloud streams over plain http, which is otherwise refused. */
export const contentSecurityPolicy = (hasTestServer: boolean): string =>
  [
    "default-src 'self'",
    // React Native for Web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data: https://*.sndcdn.com",
    // SoundCloud streams from several hosts, and changes them.
    `media-src 'self' blob: data: https:${hasTestServer ? ' http://127.0.0.1:*' : ''}`,
    // A session can be at any address nearby.
    "connect-src 'self' blob: data: ws:",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

export async function loadSite(root: string): Promise<Site> {
  const site = new Map<string, SiteFile>();
  async function load(folder: string) {
    const entries = await readdir(join(root, folder), { withFileTypes: true });
    for (const entry of entries) {
      const path = `${folder}/${entry.name}`;
      if (entry.isDirectory()) await load(path);
      if (!entry.isFile()) continue;
      const bytes = await readFile(join(root, path));
      site.set(path, {
        bytes,
        type: CONTENT_TYPES[extname(path)] ?? 'application/octet-stream',
        etag: `"${createHash('sha256').update(bytes).digest('base64url')}"`,
      });
    }
  }
  await load('');
  return site;
}

export function sendText(
  response: ServerResponse,
  status: number,
  text: string,
): void {
  response.writeHead(status, { 'Content-Type': 'text/plain; charset=utf-8' });
  response.end(`${text}\n`);
}

export function serveSite(
  site: Site,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const file = findFile(site, request);
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.setHeader('Allow', 'GET, HEAD');
    sendText(response, 405, 'Only GET and HEAD are served.');
  } else if (!file) {
    sendText(response, 404, 'There is no such file.');
  } else {
    const isCached = request.headers['if-none-match'] === file.etag;
    response.writeHead(isCached ? 304 : 200, {
      'Cache-Control': 'no-cache',
      'Content-Length': file.bytes.length,
      'Content-Type': file.type,
      ETag: file.etag,
    });
    response.end(file.bytes);
  }
}

/** Any other address that a browser opens as a page is one of the app's screens. */
function findFile(site: Site, { url = '', headers }: IncomingMessage) {
  const path = attempt(() => decodeURIComponent(url.replace(/\?.*/, '')));
  if (!path.ok) return undefined;
  const isScreen =
    !path.value.includes('.') || headers.accept?.startsWith('text/html');
  return site.get(path.value) ?? (isScreen ? site.get('/index.html') : null);
}
