/** Who is asking, and from which of their devices. */
export interface Caller {
  userId: string;
  sessionId: string;
}
