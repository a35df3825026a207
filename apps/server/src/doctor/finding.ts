export interface Finding {
  /** A warning is for what a server can do without, though a club's should not. */
  verdict: 'ok' | 'warn' | 'FAIL';
  found: string;
  remedy?: string;
}

export const passed = (found: string): Finding => ({ verdict: 'ok', found });
export const warned = (found: string, remedy: string): Finding => ({ verdict: 'warn', found, remedy });
export const failed = (found: string, remedy?: string): Finding => ({ verdict: 'FAIL', found, remedy });

export function rootCauseOf(error: unknown): NodeJS.ErrnoException {
  const { cause } = error as Error;
  return cause instanceof Error ? rootCauseOf(cause) : (error as Error);
}

export function reasonOf(error: unknown): string {
  const { message, code = '' } = rootCauseOf(error);
  return message.replace(/\s+/g, ' ') || code;
}
