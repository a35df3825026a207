import { NOTIFICATION_TOPICS } from '@convoy/contract';
import { t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queries, queryClient, useFresh } from '@/data';
import { Button, CheckRow, QueryView, Row, Section } from '@/ui';
import { useInstall } from './InstallSteps';
import { enablePushes, type PushStatus, usePushStatus } from './push-status';
import { topicNames } from './topics';

function describe(status: PushStatus): string {
  return {
    checking: t('Checking…'),
    on: t('Notifications are on.'),
    'can-ask': t('Notifications are off.'),
    denied: t('Notifications are blocked. Allow them in this device’s or browser’s settings.'),
    failed: t('Notifications could not be set up.'),
    'needs-install': t('Notifications need the app on your Home Screen.'),
    unavailable: t('Notifications show only inside the app here.'),
  }[status];
}

function ThisDevice(): ReactNode {
  const status = usePushStatus();
  const label = status === 'can-ask' ? t('Turn on') : status === 'failed' && t('Try again');
  return (
    <Row
      icon={status === 'on' ? 'bell-ring-outline' : 'bell-off-outline'}
      title={t('This device')}
      subtitle={describe(status)}
      trailing={label && <Button kind="secondary" label={label} onPress={() => void enablePushes()} />}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const { install, steps } = useInstall();
  const options = queries.notifications.toggles.queryOptions();
  const toggles = useFresh(options);
  const set = useMutation(
    queries.notifications.setToggle.mutationOptions({
      onSuccess: (next) => queryClient.setQueryData(options.queryKey, next),
    }),
  );
  const names = topicNames();
  return (
    <>
      <Section title={t('Notifications')}>
        <ThisDevice />
        {install && (
          <Row icon="cellphone-arrow-down" title={t('Add to your Home Screen')} onPress={install} />
        )}
      </Section>
      <QueryView query={toggles}>
        {(data) => (
          <Section>
            {NOTIFICATION_TOPICS.map((topic) => (
              <CheckRow
                key={topic}
                title={names[topic]}
                isOn={data[topic]}
                onChange={(isOn) => set.mutate({ topic, isOn })}
              />
            ))}
          </Section>
        )}
      </QueryView>
      {steps}
    </>
  );
}
