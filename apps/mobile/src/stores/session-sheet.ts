import { create } from 'zustand';

/** Which of the session's own sheets is open. The header, the Queue and Android's Back all open them. */
export const useSessionSheet = create<'participants' | 'leave' | null>(
  () => null,
);

export function showSessionSheet(sheet: 'participants' | 'leave' | null) {
  useSessionSheet.setState(sheet, true);
}
