import type { ConvoyPreview } from '@convoy/contract';
import { t } from '@convoy/words';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { queries, useUser } from '@/data';
import { driver } from '@/driver';
import { CarPicker } from '@/features/garage/CarPlate';
import { Button, CheckRow, goBack, Notice, QueryView, Row, Screen, Section, Text } from '@/ui';

function describeAudience(club: string | null, needsAdmission: boolean): string {
  if (club === null)
    return needsAdmission
      ? t('Only its members see it, from when the leader lets you in.')
      : t('Only its members see it, from Start.');
  return needsAdmission
    ? t('Its members and {club} see it, from when the leader lets you in.', { club })
    : t('Its members and {club} see it, from Start.', { club });
}

function Consent({ preview }: { preview: ConvoyPreview }): ReactNode {
  const { id, code, name, destName, leader, needsAdmission, clubName, visibility, memberCount } = preview;
  const user = useUser();
  const isOpenToClub = visibility === 'members_club' && clubName !== null;
  const [allowsClub, setAllowsClub] = useState(isOpenToClub && user.defaultVisibility === 'members_club');
  const [carId, setCarId] = useState<string | null>(null);
  const join = useMutation({
    async mutationFn() {
      await driver.convoy.join(code, allowsClub ? 'members_club' : 'members');
      if (carId) await driver.convoy.update(id, { carId });
    },
    onSuccess: () => router.replace(`/convoys/${id}`),
  });
  if (preview.isMember && join.isIdle) return <Redirect href={`/convoys/${id}`} />;
  return (
    <>
      <Text variant="displaySmall">{name}</Text>
      <Section>
        <Row
          icon="flag-checkered"
          title={destName}
          subtitle={preview.hasLeft ? t('Destination when you left') : t('Destination')}
        />
        {leader && (
          <Row
            icon="account-star-outline"
            title={`@${leader.handle}`}
            subtitle={t('Leader · {memberCount, plural, one {# member} other {# members}}', { memberCount })}
          />
        )}
        <CarPicker value={carId} onChange={setCarId} />
        {isOpenToClub && (
          <CheckRow
            icon="eye-outline"
            title={t('Let {clubName} watch me', { clubName })}
            isOn={allowsClub}
            onChange={setAllowsClub}
          />
        )}
      </Section>
      <Notice
        icon="eye-outline"
        title={t('Share your location with this convoy until you leave or it ends.')}
        message={describeAudience(allowsClub ? clubName : null, needsAdmission)}
      />
      <Button label={t('Agree and join')} isBusy={join.isPending} onPress={() => join.mutate()} />
      <Button kind="secondary" label={t('Not now')} onPress={goBack} />
    </>
  );
}

export function ConsentScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const preview = useQuery(
    queries.convoys.preview.queryOptions({ input: { code }, gcTime: 0, meta: { isSaved: false } }),
  );
  return (
    <Screen title={t('Join a convoy')}>
      <QueryView query={preview}>{(data) => <Consent preview={data} />}</QueryView>
    </Screen>
  );
}
