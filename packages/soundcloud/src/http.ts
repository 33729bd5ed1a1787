import {
  attempt,
  attemptAsync,
  type Clock,
  fail,
  ok,
} from '@group-music/protocol';
import type { SoundCloudResult } from './client.ts';

// Hermes, browsers and Node all have these; this merges with each one's own declaration.
declare global {
  interface AbortSignal {
    readonly aborted: boolean;
  }
}
declare const AbortController: new () => { signal: AbortSignal; abort(): void };

const REQUEST_TIMEOUT_MS = 8_000;

interface Request {
  readonly method: 'GET' | 'POST';
  readonly headers: Record<string, string>;
  readonly body?: string;
}

interface Headers {
  get(name: string): string | null;
}

/** The part of `fetch` that is used. It must show a redirect's `Location`, which a browser's does not. */
export type Fetch = (
  url: string,
  init: Request & {
    redirect: 'manual';
    credentials: 'omit';
    signal: AbortSignal;
  },
) => Promise<{ status: number; headers: Headers; text(): Promise<string> }>;

export interface Answer {
  readonly status: number;
  readonly headers: Headers;
  /** Undefined when the body is not JSON, as on an HTML error page. */
  readonly body: unknown;
}

export type Send = (url: string, request: Request) => SoundCloudResult<Answer>;

export function parseJson(text: string): unknown {
  const parsed = attempt((): unknown => JSON.parse(text));
  return parsed.ok ? parsed.value : undefined;
}

/** Answers `slow` if the work has not ended in time. */
export function within<Value>(
  clock: Clock,
  ms: number,
  work: SoundCloudResult<Value>,
): SoundCloudResult<Value> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => resolve(fail('slow')));
    work.finally(cancel).then(resolve, reject);
  });
}

/** Sends one request and reads its whole answer in time. It never follows a redirect, which could carry a token away. */
export function createSend(fetch: Fetch, clock: Clock): Send {
  async function exchange(
    url: string,
    request: Request,
    signal: AbortSignal,
  ): SoundCloudResult<Answer> {
    const answer = await attemptAsync(async () => {
      const response = await fetch(url, {
        ...request,
        redirect: 'manual',
        credentials: 'omit',
        signal,
      });
      const body = parseJson(await response.text());
      return { status: response.status, headers: response.headers, body };
    });
    // What was thrown may quote an address or a header, so it goes no further.
    return answer.ok ? ok(answer.value) : fail('offline');
  }

  return async (url, request) => {
    const controller = new AbortController();
    const answer = await within(
      clock,
      REQUEST_TIMEOUT_MS,
      exchange(url, request, controller.signal),
    );
    if (!answer.ok) controller.abort();
    return answer;
  };
}

export function formEncode(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}
