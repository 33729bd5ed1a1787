import type { QueueItem } from '@group-music/protocol';
import { inSentence } from '@/components/wording';

/** "From Ada · added by Bo". */
export function credit({ ownerName, addedByName }: QueueItem): string {
  return `From ${inSentence(ownerName ?? 'SoundCloud')} · added\u00a0by\u00a0${inSentence(addedByName)}`;
}
