/** An expected failure is returned, never thrown. */
export type Result<Value, Failure = Error> =
  | { readonly ok: true; readonly value: Value }
  | { readonly ok: false; readonly error: Failure };

export function ok<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function fail<const Failure>(error: Failure): Result<never, Failure> {
  return { ok: false, error };
}

function asError(thrown: unknown): Error {
  return thrown instanceof Error ? thrown : new Error(String(thrown));
}

/** Calls code that throws, and returns what it threw. */
export function attempt<Value>(task: () => Value): Result<Value> {
  try {
    return ok(task());
  } catch (thrown) {
    return fail(asError(thrown));
  }
}

export async function attemptAsync<Value>(
  task: () => Value | Promise<Value>,
): Promise<Result<Value>> {
  try {
    return ok(await task());
  } catch (thrown) {
    return fail(asError(thrown));
  }
}
