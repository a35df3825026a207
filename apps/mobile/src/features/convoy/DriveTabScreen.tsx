import { useQuery } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { Button, EmptyState, QueryView, Row, Screen, Section } from '@/ui';

const reload = (): void => void refresh(queries.convoys.mine.key());

export function DriveTabScreen(): ReactNode {
  const convoys = useQuery(queries.convoys.mine.queryOptions({ input: { limit: 100 } }));
  useFocusEffect(
    useCallback(() => {
      reload();
      return driver.live.on('convoys-changed', reload);
    }, []),
  );
  return (
    <Screen title="Drive" isTab>
      <Button icon="flag-checkered" label="Start a convoy" onPress={() => router.push('/convoys/new')} />
      <Button kind="secondary" icon="dialpad" label="Join with a code" onPress={() => router.push('/join')} />
      <QueryView query={convoys}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="steering"
              title="No convoys yet"
              message="Start one, or ask its leader for the code."
            />
          ) : (
            <Section title="Your convoys">
              {items.map(({ id, name, destName, state }) => (
                <Row
                  key={id}
                  icon={state === 'active' ? 'navigation' : 'clock-outline'}
                  title={name}
                  subtitle={`${state === 'active' ? 'Under way' : 'In the lobby'} · to ${destName}`}
                  onPress={() => router.push(`/convoys/${id}`)}
                />
              ))}
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
