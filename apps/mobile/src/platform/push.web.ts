import type { NotificationTopic, PushData } from '@convoy/contract';

// A browser gets no pushes; the list in the app serves it.

export async function obtainPushToken(_channels: Record<NotificationTopic, string>): Promise<string | null> {
  return null;
}

export function onPushTapped(_listener: (data: PushData) => void): () => void {
  return () => {};
}

export function showPushesWhen(_isWanted: (data: PushData) => boolean): () => void {
  return () => {};
}

export async function clearShownPushes(): Promise<void> {}
