import {
  attempt,
  attemptAsync,
  fail,
  ok,
  type Result,
} from '@group-music/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { mixed, number, object, type Schema } from 'yup';

export interface RecordFormat<Value> {
  readonly key: string;
  /** Raised whenever the release before could no longer read the value. */
  readonly version: number;
  readonly schema: Schema<Value>;
  /** The value until one has been stored. */
  readonly initial: NoInfer<Value>;
}

/** One value that outlives the app. Calls take effect in order, and errors carry a message fit to show. */
export interface StoredRecord<Value> {
  read(): Promise<Result<Value>>;
  /** Gives the new value once it is stored. Refuses to replace a record that it cannot read. */
  update(change: (value: Value) => Value): Promise<Result<Value>>;
  /** Moves an unreadable record to a key of its own, so that the person can start afresh and nothing is lost. */
  setAside(): Promise<Result<void>>;
}

const UNREADABLE = 'The saved data could not be read.';
const DAMAGED = 'The saved data is damaged.';
const NEWER = 'The saved data is from a newer Group Music. Update the app.';
const UNSAVED = 'That could not be saved. Check that this device has room.';
const INVALID = 'That could not be saved, because it is not valid.';

const envelopeSchema = object({
  version: number().required().integer(),
  value: mixed().nullable().defined(),
}).required();

/** Create one per key: changes are put in order per record. */
export function storedRecord<Value>({
  key,
  version,
  schema,
  initial,
}: RecordFormat<Value>): StoredRecord<Value> {
  let lastCall: Promise<unknown> = Promise.resolve();

  function inTurn<Answer>(task: () => Promise<Answer>): Promise<Answer> {
    const call = lastCall.then(task, task);
    lastCall = call;
    return call;
  }

  function check(value: unknown): Result<Value> {
    return attempt(() => schema.validateSync(value, { strict: true }));
  }

  async function read(): Promise<Result<Value>> {
    const stored = await attemptAsync(() => AsyncStorage.getItem(key));
    if (!stored.ok) return fail(new Error(UNREADABLE));
    const text = stored.value;
    if (text === null) return ok(initial);

    const envelope = attempt(() =>
      envelopeSchema.validateSync(JSON.parse(text), { strict: true }),
    );
    if (!envelope.ok) return fail(new Error(DAMAGED));
    if (envelope.value.version > version) return fail(new Error(NEWER));
    const value = check(envelope.value.value);
    return value.ok ? value : fail(new Error(DAMAGED));
  }

  async function update(
    change: (value: Value) => Value,
  ): Promise<Result<Value>> {
    const current = await read();
    if (!current.ok) return current;
    const next = check(change(current.value));
    if (!next.ok) return fail(new Error(INVALID, { cause: next.error }));

    const text = JSON.stringify({ version, value: next.value });
    const written = await attemptAsync(() => AsyncStorage.setItem(key, text));
    return written.ok ? next : fail(new Error(UNSAVED));
  }

  async function setAside(): Promise<Result<void>> {
    if ((await read()).ok) return ok(undefined);
    const moved = await attemptAsync(async () => {
      const text = await AsyncStorage.getItem(key);
      if (text === null) return;
      await AsyncStorage.setItem(`${key}.set-aside.${Date.now()}`, text);
      await AsyncStorage.removeItem(key);
    });
    return moved.ok ? moved : fail(new Error(UNSAVED));
  }

  return {
    read: () => inTurn(read),
    update: (change) => inTurn(() => update(change)),
    setAside: () => inTurn(setAside),
  };
}
