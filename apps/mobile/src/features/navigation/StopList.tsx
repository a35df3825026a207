import { needsStart, ON_THE_LINE_M, type PlanDraft } from '@convoy/client';
import type { NamedPoint } from '@convoy/contract';
import { distanceM, HOUR_MS, type Route, RouteLine } from '@convoy/core';
import { formatDistance, formatDuration, t } from '@convoy/words';
import { useQueries } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { queries, useUnits } from '@/data';
import { ActionSheet, Icon, IconButton, moved, Row, Section, SPACE, Text, useColors } from '@/ui';

interface Props {
  draft: PlanDraft;
  route: Route | undefined;
  onChange: (points: NamedPoint[]) => void;
}

/** One point with no road makes the whole route a direct line. A route from each to itself shows which. */
function useRoadless(points: NamedPoint[]): boolean[] {
  const kinds = useQueries({
    queries: points.map(({ lat, lon }) =>
      queries.geo.route.queryOptions({
        input: { from: { lat, lon }, to: { lat, lon } },
        staleTime: HOUR_MS,
        meta: { isSaved: false },
      }),
    ),
  }).map(({ data }) => data?.kind);
  return kinds.map((kind) => kind === 'direct' && kinds.includes('road'));
}

/** The same marks as the map's pins. */
function Mark({ isFinish, index }: { isFinish: boolean; index: number }): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.mark, { backgroundColor: isFinish ? colors.primary : colors.onSurface }]}
    >
      {isFinish || index === 0 ? (
        <Icon name={isFinish ? 'flag-checkered' : 'car-multiple'} size={17} color={colors.background} />
      ) : (
        <Text variant="labelLarge" color="background" allowFontScaling={false}>
          {index}
        </Text>
      )}
    </View>
  );
}

/** A plan's places in order, each with how far into the drive it comes. */
export function StopList({ draft, route, onChange }: Props): ReactNode {
  const units = useUnits();
  const { points, isLoop, isTrack } = draft;
  const line = useMemo(() => route && new RouteLine(route), [route]);
  const roadless = useRoadless(route?.kind === 'direct' && !isTrack ? points : []);
  const [chosen, setChosen] = useState(-1);
  if (points.length === 0) return null;

  const last = points.length - 1;
  const isFinish = (index: number): boolean => needsStart(draft) || (index > 0 && index === last && !isLoop);
  const roleOf = (index: number): string =>
    isFinish(index)
      ? t('Finish|noun')
      : index === 0
        ? t('Meeting point')
        : t('Stop {number}', { number: index });
  const describe = (point: NamedPoint, index: number): { text: string; warning: string | false } => {
    if (!line) return { text: roleOf(index), warning: false };
    const alongM = index === 0 ? 0 : (line.stopsM[index - 1] ?? line.lengthM);
    const [afterS, offM] = [
      line.secondsLeftAt(0) - line.secondsLeftAt(alongM),
      distanceM(point, line.at(alongM)),
    ];
    return {
      text: index === 0 ? roleOf(index) : `${formatDistance(alongM, units)} · ${formatDuration(afterS)}`,
      warning: roadless[index]
        ? t('No road data near here')
        : offM > ON_THE_LINE_M && t('{distance} from the road', { distance: formatDistance(offM, units) }),
    };
  };
  const move = (label: string, to: number): { label: string; onPress: () => void } => ({
    label,
    onPress: () => onChange(moved(points, chosen, to)),
  });
  return (
    <View>
      <Section>
        {points.map((point, index) => {
          const { text, warning } = describe(point, index);
          return (
            <Row
              key={index}
              leading={<Mark isFinish={isFinish(index)} index={index} />}
              title={point.name}
              color={warning ? 'tertiary' : undefined}
              subtitle={warning ? `${text}\n${warning}` : text}
              onPress={isTrack || last === 0 ? undefined : () => setChosen(index)}
              trailing={
                <View style={styles.actions}>
                  {!isTrack && index > 0 && (
                    <IconButton
                      icon="arrow-up"
                      label={t('Move {name} earlier', { name: point.name })}
                      onPress={() => onChange(moved(points, index, index - 1))}
                    />
                  )}
                  {(!isTrack || (index > 0 && index < last)) && (
                    <IconButton
                      icon="close"
                      label={t('Remove {name}', { name: point.name })}
                      onPress={() => onChange(points.filter((_, other) => other !== index))}
                    />
                  )}
                </View>
              }
            />
          );
        })}
      </Section>
      <ActionSheet
        title={points[chosen]?.name ?? ''}
        isOpen={chosen >= 0}
        onClose={() => setChosen(-1)}
        actions={[
          chosen > 0 && { icon: 'car-multiple', ...move(t('Meet here'), 0) },
          chosen > 0 && { icon: 'arrow-up', ...move(t('Move earlier'), chosen - 1) },
          chosen < last && { icon: 'arrow-down', ...move(t('Move later'), chosen + 1) },
          chosen < last && {
            icon: 'flag-checkered',
            ...move(isLoop ? t('Stop here last') : t('Finish here'), last),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  actions: { flexDirection: 'row', marginRight: -SPACE.m },
});
