import type { Track } from '@group-music/protocol';
import type { Song } from './types.ts';

export interface Availability {
  readonly hostId: string;
  readonly connectedIds: ReadonlySet<string>;
  /** The track ids that are queued or playing. */
  readonly queuedIds: ReadonlySet<string>;
}

/**
 * The copy to send to the queue: one that is there already, so that adding up-votes it, else the
 * one surest to play. Undefined when every owner is away.
 */
export function copyToAdd(
  { copies }: Song,
  { hostId, connectedIds, queuedIds }: Availability,
): Track | undefined {
  return (
    copies.find((copy) => queuedIds.has(copy.id)) ??
    copies.find((copy) => copy.ownerDeviceId === hostId) ??
    copies.find((copy) => connectedIds.has(copy.ownerDeviceId ?? hostId))
  );
}
