import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { queries } from '@/data';
import { driver } from '@/driver';
import { Button, goBack, Notice, QueryView, Row, Screen, Section, Text } from '@/ui';

export function ConsentScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const preview = useQuery(
    queries.convoys.preview.queryOptions({ input: { code }, meta: { isSaved: false } }),
  );
  const join = useMutation({
    mutationFn: () => driver.convoy.join(code, 'members'),
    onSuccess: ({ id }) => router.replace(`/convoys/${id}`),
  });
  return (
    <Screen title="Join a convoy">
      <QueryView query={preview}>
        {({ name, destName, leader, needsAdmission }) => (
          <>
            <Text variant="displaySmall">{name}</Text>
            <Section>
              <Row icon="flag-checkered" title={destName} subtitle="Destination" />
              {leader && <Row icon="account-star-outline" title={`@${leader.handle}`} subtitle="Leader" />}
            </Section>
            <Notice
              icon="eye-outline"
              title="Share your location with this convoy until you leave or it ends."
              message={`Only its members see it, from ${needsAdmission ? 'when the leader lets you in' : 'Start'}.`}
            />
            <Button label="Agree and join" isBusy={join.isPending} onPress={() => join.mutate()} />
            <Button kind="secondary" label="Not now" onPress={goBack} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
