import { describeError } from '@convoy/client';
import { create } from 'zustand';

const SHOWN_MS = 4500;

export const useToast = create<{ message: string | null; openSheets: number }>(() => ({
  message: null,
  openSheets: 0,
}));
let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** A short message that goes by itself. */
export function toast(message: string): void {
  clearTimeout(hideTimer);
  useToast.setState({ message });
  hideTimer = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
}

export function toastError(error: unknown): void {
  toast(describeError(error));
}

/** Runs an action that nothing waits for, and shows its failure. */
export function attempt(action: Promise<unknown>): void {
  action.catch(toastError);
}
