import type { ReactNode } from 'react';

/** Every code is a link, which the phone's own camera opens in the browser. */
export const CAN_SCAN: boolean = false;

export function CodeCamera(): ReactNode {
  return null;
}
