import type { ServerResponse } from 'node:http';

export type Reply = (response: ServerResponse) => void;

export function json(
  status: number,
  body: unknown,
  headers: Record<string, string> = {},
): Reply {
  return (response) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json', ...headers })
      .end(JSON.stringify(body));
}

export function apiError(status: number, headers = {}): Reply {
  return json(status, { code: status, message: '', link: '' }, headers);
}

export function redirect(location: string): Reply {
  return json(302, { status: '302 - Found', location }, { Location: location });
}

/** What a proxy in front of the API sends. */
export function htmlError(status: number): Reply {
  return (response) =>
    response
      .writeHead(status, { 'Content-Type': 'text/html' })
      .end('<html><body><h1>Error</h1></body></html>');
}

export const hang: Reply = () => {};

export const hangInBody: Reply = (response) => {
  response.writeHead(200).write('{"collection":[');
};

export const dropConnection: Reply = (response) => response.destroy();
