import { create } from 'zustand';

const useOpenCount = create(() => 0);

export function useIsSystemSheetOpen(): boolean {
  return useOpenCount((count) => count > 0);
}

/** Opens a share sheet or a picker of the system's. On iOS the app's own sheets would cover it, so they make way. */
export async function openSystemSheet<Result>(open: () => Promise<Result>): Promise<Result> {
  useOpenCount.setState((count) => count + 1);
  try {
    return await open();
  } finally {
    useOpenCount.setState((count) => count - 1);
  }
}
