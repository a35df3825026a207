import { needsStart, type PlanDraft } from '@convoy/client';
import { type LoopRequest, type NamedPoint, ROUTE_TIMEOUT_MS, type RoutePlan } from '@convoy/contract';
import { bendsOf, decodePolyline, lengthOfSpans, MINUTE_MS } from '@convoy/core';
import { formatDuration, t } from '@convoy/words';
import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { queries, useUnits } from '@/data';
import { CourseMap } from '@/features/map/CourseMap';
import { Button, CheckRow, QueryView, Section, Segments, Sheet, Text } from '@/ui';
import { PlaceRows, PlaceSearchField } from './PlaceSearchField';
import { useNearby } from './near';
import { caveatOf, describeBends, describeRoute } from './route-words';

const DURATIONS_S = [1800, 3600, 7200, 10_800, 14_400];
const SUGGESTED_PLACES = 3;

/** Everyone who is given a plan sees its start, so a loop from here begins at a public place near here. */
function PlacesToMeet({ onChoose }: { onChoose: (place: NamedPoint) => void }): ReactNode {
  const near = useNearby();
  const stations = useQuery(
    queries.geo.searchPlaces.queryOptions({
      input: near ? { q: 'fuel', ...near } : skipToken,
      meta: { isSaved: false },
    }),
  );
  return (
    near && (
      <QueryView query={stations}>
        {({ items }) =>
          items.length > 0 && <PlaceRows places={items.slice(0, SUGGESTED_PLACES)} onChoose={onChoose} />
        }
      </QueryView>
    )
  );
}

function Loops({
  request,
  onChoose,
}: {
  request: LoopRequest;
  onChoose: (plan: RoutePlan) => void;
}): ReactNode {
  const units = useUnits();
  const [picked, setPicked] = useState<RoutePlan>();
  const loops = useQuery(
    queries.geo.loops.queryOptions({
      input: request,
      context: { timeoutMs: ROUTE_TIMEOUT_MS },
      staleTime: 10 * MINUTE_MS,
      retry: false,
      meta: { isSaved: false },
    }),
  );
  const shown = loops.data?.items.find((plan) => plan === picked) ?? loops.data?.items[0];
  return (
    <QueryView query={loops}>
      {({ items }) =>
        shown ? (
          <>
            <CourseMap destination={shown.destination} plan={shown} height={200} />
            <Section>
              {items.map((plan, index) => (
                <CheckRow
                  key={index}
                  role="radio"
                  title={describeRoute(plan.route, units)}
                  subtitle={[
                    describeBends(lengthOfSpans(bendsOf(decodePolyline(plan.route.polyline))), units),
                    caveatOf(plan.route, units),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  isOn={plan === shown}
                  onChange={() => setPicked(plan)}
                />
              ))}
            </Section>
            <Button label={t('Choose this loop')} onPress={() => onChoose(shown)} />
          </>
        ) : (
          <Text muted>
            {t(
              'No loop of that length was found on this server’s own maps. Try another length or meeting point.',
            )}
          </Text>
        )
      }
    </QueryView>
  );
}

interface Props {
  draft: PlanDraft;
  onChoose: (plan: RoutePlan) => void;
}

function LoopSheet({ draft, onChoose, onClose }: Props & { onClose: () => void }): ReactNode {
  const { points, avoidMotorways, avoidTolls, departAt } = draft;
  const [from, setFrom] = useState(needsStart(draft) ? null : (points[0] ?? null));
  const [durationS, setDurationS] = useState(7200);
  return (
    <Sheet title={t('A loop from here')} isOpen onClose={onClose}>
      <Segments
        label={t('Driving time')}
        options={Object.fromEntries(DURATIONS_S.map((each) => [each, formatDuration(each)]))}
        value={String(durationS)}
        onChange={(chosen) => setDurationS(Number(chosen))}
      />
      <PlaceSearchField
        label={t('Meeting point')}
        changeLabel={t('Change the meeting point')}
        value={from}
        onChange={setFrom}
      />
      {from ? (
        <Loops request={{ from, durationS, avoidMotorways, avoidTolls, departAt }} onChoose={onChoose} />
      ) : (
        <PlacesToMeet onChoose={setFrom} />
      )}
    </Sheet>
  );
}

/** Offers round trips of a chosen length from the meeting point. */
export function LoopFinder({ draft, onChoose }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="secondary" icon="autorenew" label={t('A loop from here')} onPress={() => setOpen(true)} />
      {isOpen && (
        <LoopSheet
          draft={draft}
          onChoose={(plan) => (setOpen(false), onChoose(plan))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
