import { StyleSheet } from 'react-native';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 8;
export const HAIRLINE = 1;
/** The least size of anything tappable, parked and at the wheel. */
export const TARGET = { parked: 48, driving: 76 } as const;
export const MAX_CONTENT_WIDTH = 640;

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: SPACE.s },
  stack: { gap: SPACE.l },
  padded: { padding: SPACE.l },
  /** Keeps content to a readable width on tablets and desktops. */
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  shrink: { flexShrink: 1 },
  centredText: { textAlign: 'center' },
});
