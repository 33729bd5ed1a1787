import type { Row } from './catalogue.ts';
import { apiError, json, type Reply, redirect } from './reply.ts';

export interface Library {
  rows: unknown[];
  /** The most rows on a page, whatever was asked for. */
  pageSize: number;
  /** The HLS formats that playable tracks have. */
  formats: string[];
}

function isRow(row: unknown): row is Row {
  return typeof row === 'object' && row !== null;
}

function search(library: Library, url: URL): Reply {
  const query = url.searchParams;
  const wanted = (query.get('q') ?? '').toLowerCase();
  const access = (query.get('access') ?? 'playable,preview').split(',');
  const matches = library.rows.filter(
    (row) =>
      // Broken rows turn up in every search.
      !isRow(row) ||
      (JSON.stringify([row.title, row.user]).toLowerCase().includes(wanted) &&
        access.includes(String(row.access ?? 'playable'))),
  );
  const start = Number(query.get('cursor'));
  const end =
    start + Math.min(Number(query.get('limit') ?? 50), library.pageSize);
  const collection = matches.slice(start, end);
  if (query.get('linked_partitioning') !== 'true') return json(200, collection);
  // The link goes on past the last row.
  const next = new URL(url);
  next.searchParams.set('cursor', String(end));
  return json(200, { collection, next_href: next.href });
}

/** The /tracks endpoints, for a request that is already authorised. */
export function answerTracks(
  library: Library,
  url: URL,
  signedLink: (format: string) => string,
): Reply {
  if (url.pathname === '/tracks') return search(library, url);
  const [, root, urn, streams, format] = url.pathname.split('/');
  const row = library.rows.filter(isRow).find((each) => each.urn === urn);
  if (root !== 'tracks' || !row) return apiError(404);
  if (!streams) return json(200, row);
  if (row.access === 'blocked') return apiError(403);
  if (format) return redirect(signedLink(format));
  const formats = row.access === 'playable' ? library.formats : [];
  return json(200, {
    preview_mp3_128_url: `${url.href}/preview/http`,
    ...Object.fromEntries(
      formats.map((name) => [`hls_${name}_url`, `${url.href}/${name}/hls`]),
    ),
  });
}
