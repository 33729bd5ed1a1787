import { attemptAsync } from '@group-music/protocol';
import { array, type InferType, number, object, string } from 'yup';
import { parseJson } from './http.ts';

/** A private place for one text of any length. Either call may reject. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

const tokensSchema = object({
  /** The service and client id that the tokens belong to. */
  owner: string().required(),
  accessToken: string().required(),
  refreshToken: string().defined().nullable(),
  expiresAt: number().required(),
  /** When recent grants were made. Refreshes are not counted. */
  grantedAt: array(number().required()).required(),
}).required();
export type Tokens = InferType<typeof tokensSchema>;

/** Null when nothing is kept, or it is damaged or another key's. */
export async function readTokens(
  store: TokenStore,
  owner: string,
): Promise<Tokens | null> {
  const text = await attemptAsync(() => store.read());
  if (!text.ok || text.value === null) return null;
  const kept = parseJson(text.value);
  const isWhole = tokensSchema.isValidSync(kept, { strict: true });
  return isWhole && kept.owner === owner ? kept : null;
}

/** A failure is borne: the tokens still work from memory, and the next launch spends one grant. */
export async function keepTokens(
  store: TokenStore,
  tokens: Tokens,
): Promise<void> {
  await attemptAsync(() => store.write(JSON.stringify(tokens)));
}
