import {
  array,
  boolean,
  type InferType,
  mixed,
  number,
  object,
  string,
} from 'yup';
import { AUDIO_EXTENSIONS } from '../audio-file.ts';
import { LIMITS } from '../limits.ts';
import type { Vote } from '../model.ts';
import { displayNameSchema, idSchema } from '../profile.ts';
import { SOUNDCLOUD_FAILURES, soundCloudTrackSchema } from '../soundcloud.ts';
import { hasUnsafeCharacters } from '../text.ts';

const isCount = (value: unknown): value is number =>
  Number.isSafeInteger(value) && Number(value) >= 0;

const count = number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER);
const sentence = string()
  .required()
  .max(1000)
  .test((text) => !hasUnsafeCharacters(text ?? ''));
const trackId = string()
  .required()
  .max(2 * LIMITS.idLength + 1);
/** Checked cell by cell when it is read. */
const table = string().defined();
const nothing = object({});

export const FILE_FAILURES = ['notShared', 'unreadable'] as const;

/** The payload of each message type. `docs/protocol.md` says who sends which. */
export const payloadSchemas = {
  summaryRequest: nothing,
  summary: object({
    version: count,
    hostName: displayNameSchema,
    trackCount: count,
    participantCount: count,
  }),
  hello: object({
    version: count,
    name: displayNameSchema,
    secret: idSchema,
    runId: idSchema,
  }),
  heartbeat: nothing,
  leave: nothing,
  end: nothing,
  /** Refuses the action numbered `seq`, or with a null `seq` the whole connection. */
  error: object({ seq: count.nullable(), text: sentence }),
  notice: object({ text: sentence }),

  queueAdd: object({ trackId }),
  vote: object({
    itemId: idSchema,
    vote: mixed<Vote>().oneOf([1, 0, -1]).defined(),
  }),
  remove: object({ itemId: idSchema }),
  state: object({
    startedAt: count,
    people: table,
    items: table,
    /** What changes often about the items: see `STATE_MARKS`. */
    marks: string().defined(),
    /** For each person, the `seq` up to which their actions are in this state. */
    acks: mixed(
      (acks): acks is number[] => Array.isArray(acks) && acks.every(isCount),
    ).required(),
    positionMs: count,
    isPaused: boolean().required(),
    problem: sentence.nullable(),
  }),
  artwork: object({
    itemId: idSchema,
    jpegBase64: string()
      .required()
      .max(Math.ceil(LIMITS.coverBytes / 3) * 4)
      .test((text) => !/[^A-Za-z\d+/=]/.test(text ?? '')),
  }),

  share: object({
    library: object({ revision: count, trackCount: count })
      .defined()
      .nullable(),
  }),
  libraryRequest: object({ ownerId: idSchema, revision: count, page: count }),
  library: object({
    ownerId: idSchema,
    revision: count,
    page: count,
    tracks: table,
  }),

  fileRequest: object({ transferId: count, trackId }),
  fileInfo: object({
    transferId: count,
    size: count,
    extension: string().required().oneOf(AUDIO_EXTENSIONS),
    version: string().defined().max(LIMITS.idLength),
  }),
  /** The first one says where to start; each later one moves the window. */
  fileAck: object({ transferId: count, offset: count }),
  fileChunk: object({
    transferId: count,
    offset: count,
    bytes: mixed((bytes): bytes is Uint8Array =>
      ArrayBuffer.isView(bytes),
    ).required(),
  }),
  fileCancel: object({ transferId: count }),
  fileError: object({
    transferId: count,
    reason: string().required().oneOf(FILE_FAILURES),
  }),

  soundCloudSearch: object({
    requestId: count,
    query: string().required().max(LIMITS.queryLength),
  }),
  soundCloudResults: object({
    requestId: count,
    tracks: array(soundCloudTrackSchema.required()).required().max(50),
    failure: string().defined().nullable().oneOf(SOUNDCLOUD_FAILURES),
  }),
};

export type MessageType = keyof typeof payloadSchemas;

export type Payload<Type extends MessageType> = InferType<
  (typeof payloadSchemas)[Type]
>;

export type Body<Type extends MessageType = MessageType> = {
  [Each in Type]: { readonly type: Each; readonly payload: Payload<Each> };
}[Type];

export interface Envelope {
  /** Empty in `summaryRequest`, which is how a guest learns it. */
  readonly sessionId: string;
  /** A claim, not proof: identity belongs to the connection. */
  readonly senderId: string;
  /** Numbers a guest's actions from 1 in each run. 0 in every other message. */
  readonly seq: number;
}

export type Message<Type extends MessageType = MessageType> = Envelope &
  Body<Type>;

const optionalId = string()
  .defined()
  .max(LIMITS.idLength)
  .matches(/^[\w-]*$/);

export const envelopeSchema = object({
  type: mixed(
    (type): type is MessageType =>
      typeof type === 'string' && Object.hasOwn(payloadSchemas, type),
  ).required(),
  sessionId: optionalId,
  senderId: optionalId,
  seq: count,
  payload: mixed(
    (payload): payload is Record<string, unknown> =>
      typeof payload === 'object',
  ).required(),
}).required();
