import { hash } from './hash';
import { PERSON_COLORS } from './tokens';

/** A person's colour comes from their id, and moves on to a free one when someone earlier has it. */
export function personColor(
  deviceId: string,
  participants: readonly { readonly deviceId: string }[],
): string {
  const free: string[] = [...PERSON_COLORS];
  for (const person of participants) {
    const liked = likedColor(person.deviceId);
    const [color = liked] = free.splice(Math.max(free.indexOf(liked), 0), 1);
    if (person.deviceId === deviceId) return color;
  }
  return likedColor(deviceId);
}

function likedColor(deviceId: string): string {
  return (
    PERSON_COLORS[hash(deviceId) % PERSON_COLORS.length] ?? PERSON_COLORS[0]
  );
}
