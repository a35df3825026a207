import { t } from '@convoy/words';
import { Children, createContext, type ReactNode, use, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { HAIRLINE, layout, RADIUS, Sheet, SPACE, TARGET, Text, Touchable, useColors } from '@/ui';

const COUNT_HEIGHT = 26;

/** The height that notices may take. The first is shown whatever it needs. */
export const NoticeRoom = createContext(0);

/** Its children are notices, the most urgent first. It shows as many as fit, and a tap on the count lists them all. */
export function NoticeStack({ children }: { children: ReactNode }): ReactNode {
  const [colors, room] = [useColors(), use(NoticeRoom)];
  const [heights, setHeights] = useState<Record<number, number>>({});
  const [isListing, setListing] = useState(false);
  const waitingIndexes = indexesBeyond(room, heights);
  const count = waitingIndexes.length;
  const measure =
    (index: number) =>
    ({ nativeEvent }: LayoutChangeEvent) => {
      const { height } = nativeEvent.layout;
      setHeights((before) => ({ ...before, [index]: height }));
    };
  return (
    <View testID="notices" style={styles.passThrough}>
      {/* One that waits stays laid out, so that it is still known when it changes or goes. */}
      {Children.map(children, (notice, index) => (
        <View
          aria-hidden={waitingIndexes.includes(index)}
          style={
            waitingIndexes.includes(index)
              ? styles.waiting
              : [styles.passThrough, heights[index] ? styles.shown : null]
          }
          onLayout={measure(index)}
        >
          {notice}
        </View>
      ))}
      {count > 0 && (
        <Touchable
          aria-label={t('{count, plural, one {# more notice} other {# more notices}}', { count })}
          style={styles.more}
          onPress={() => setListing(true)}
        >
          <View style={[styles.count, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
            <Text variant="titleMedium" style={layout.centredText}>{`+${count}`}</Text>
          </View>
        </Touchable>
      )}
      <Sheet title={t('Notices')} isOpen={isListing} hasNoBanner onClose={() => setListing(false)}>
        {children}
      </Sheet>
    </View>
  );
}

function indexesBeyond(room: number, heights: Record<number, number>): number[] {
  const present = Object.entries(heights).filter(([, height]) => height > 0);
  let used = 0;
  return present
    .filter(([, height], place) => (used += height + SPACE.xs) > room - COUNT_HEIGHT && place > 0)
    .map(([index]) => Number(index));
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  shown: { marginBottom: SPACE.xs },
  waiting: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    opacity: 0,
    visibility: 'hidden',
    pointerEvents: 'none',
  },
  more: { width: TARGET.parked, height: TARGET.parked },
  count: { minHeight: COUNT_HEIGHT, borderWidth: HAIRLINE, borderRadius: RADIUS },
});
