import type { Result } from '@group-music/protocol';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 4_500;
const SHOWN_AT_ONCE = 2;

/** The texts on show, oldest first. */
export const useToasts = create<readonly string[]>(() => []);

const timers = new Map<string, ReturnType<typeof setTimeout>>();

function without(text: string): string[] {
  return useToasts.getState().filter((shown) => shown !== text);
}

/** Shows and speaks a line of passing news. The same text again only extends its time. */
export function toast(text: string): void {
  useToasts.setState([...without(text), text].slice(-SHOWN_AT_ONCE), true);
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(timers.get(text));
  timers.set(
    text,
    setTimeout(() => {
      timers.delete(text);
      useToasts.setState(without(text), true);
    }, SHOWN_MS),
  );
}

export function toastFailure(result: Result<unknown>): void {
  if (!result.ok) toast(result.error.message);
}
