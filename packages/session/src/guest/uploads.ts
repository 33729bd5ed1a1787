import {
  type AudioFile,
  attemptAsync,
  type Body,
  LIMITS,
  type Payload,
  WINDOW_BYTES,
} from '@group-music/protocol';
import type { OwnLibrary } from '../shared/own-library.ts';

interface Upload {
  readonly transferId: number;
  readonly trackId: string;
  file: AudioFile | null;
  /** Null until the host says where to start. */
  sentBytes: number | null;
  ackedBytes: number;
  isReading: boolean;
}

export interface UploadsOptions {
  library(): OwnLibrary | null;
  isQueued(trackId: string): boolean;
  send(body: Body): void;
}

/** Sends the host one song at a time, and only a song that is both shared and queued. */
export function createUploads({ library, isQueued, send }: UploadsOptions) {
  let current: Upload | null = null;

  const mayServe = (trackId: string) =>
    isQueued(trackId) && library()?.find(trackId) !== undefined;

  function stop(): void {
    // A read in progress closes its own file when it returns.
    if (!current?.isReading) current?.file?.close();
    current = null;
  }

  function refuse(
    { transferId }: Upload,
    reason: Payload<'fileError'>['reason'],
  ): void {
    stop();
    send({ type: 'fileError', payload: { transferId, reason } });
  }

  async function pump(upload: Upload, file: AudioFile): Promise<void> {
    const { transferId } = upload;
    while (
      upload.sentBytes !== null &&
      upload.sentBytes < upload.ackedBytes + WINDOW_BYTES
    ) {
      const offset = upload.sentBytes;
      if (offset >= file.size) return stop();
      const length = Math.min(LIMITS.chunkBytes, file.size - offset);
      upload.isReading = true;
      const bytes = await attemptAsync(() => file.read(offset, length));
      upload.isReading = false;
      if (current !== upload) return file.close();
      if (!bytes.ok || bytes.value.length !== length)
        return refuse(upload, 'unreadable');
      send({
        type: 'fileChunk',
        payload: { transferId, offset, bytes: bytes.value },
      });
      upload.sentBytes += length;
      if (upload.sentBytes === file.size) return stop();
    }
  }

  return {
    stop,

    async start({
      transferId,
      trackId,
    }: Payload<'fileRequest'>): Promise<void> {
      stop();
      const upload: Upload = {
        transferId,
        trackId,
        file: null,
        sentBytes: null,
        ackedBytes: 0,
        isReading: false,
      };
      current = upload;
      const from = mayServe(trackId) ? library() : null;
      if (!from) return refuse(upload, 'notShared');

      const opened = await from.open(trackId);
      if (current !== upload)
        return opened.ok ? opened.value.close() : undefined;
      if (!opened.ok) return refuse(upload, opened.error);
      upload.file = opened.value;
      const { size, extension, version } = opened.value;
      send({
        type: 'fileInfo',
        payload: { transferId, size, extension, version },
      });
    },

    acknowledge({ transferId, offset }: Payload<'fileAck'>): void {
      if (current?.transferId !== transferId || !current.file) return;
      current.sentBytes ??= offset;
      current.ackedBytes = Math.min(offset, current.sentBytes);
      if (!current.isReading) void pump(current, current.file);
    },

    cancel({ transferId }: Payload<'fileCancel'>): void {
      if (current?.transferId === transferId) stop();
    },

    /** Call when the queue or the library has changed. */
    review(): void {
      if (current && !mayServe(current.trackId)) refuse(current, 'notShared');
    },
  };
}
