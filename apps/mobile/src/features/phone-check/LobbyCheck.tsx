import { type Convoy, type ConvoyMember, PHONE_CHECKS, type PhoneCheck } from '@convoy/contract';
import { t } from '@convoy/words';
import pLimit from 'p-limit';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import type { OfflineReadiness } from '@/features/navigation/offline-readiness';
import { useInstall } from '@/features/notifications/InstallSteps';
import { log } from '@/platform/log';
import { Section } from '@/ui';
import type { Finding } from './finding';
import { FindingRow } from './FindingRow';
import { PhoneCheckRow } from './PhoneCheckRow';
import { useFindings } from './use-findings';

const MAP_RESULTS = { ready: 'passed', downloading: 'noted', missing: 'failed' } as const;

const inTurn = pLimit(1);

/** Reports when this phone's own result changes, and never in answer to the server's, or two devices would take turns. */
function useReport(convoyId: string, own: ConvoyMember, failedChecks: PhoneCheck[] | null): void {
  const isOnline = useStore(driver.live.state, ({ status }) => status !== 'reconnecting');
  const isReadyHere = useStore(driver.drive.state, ({ readiedIds }) => readiedIds.includes(convoyId));
  const report = useEffectEvent(() => {
    // The device on which they tapped Ready is the one that will drive.
    if (!failedChecks || (own.isReady && !isReadyHere)) return;
    const send = async (): Promise<void> => {
      const { state, members } = driver.convoy.channel(convoyId).convoy ?? {};
      const known = members?.find(({ userId }) => userId === own.userId)?.failedChecks;
      if (state === 'lobby' && known?.join() !== failedChecks.join())
        await driver.convoy.update(convoyId, { failedChecks });
    };
    inTurn(send).catch(log.failure('report this phone’s check'));
  });
  const result = failedChecks?.join();
  useEffect(() => void (isOnline && report()), [convoyId, result, isOnline, isReadyHere]);
}

/** The check before setting off: one line when all is well, and otherwise each failure with its remedy. */
export function LobbyCheck({
  convoy,
  own,
  offline,
}: {
  convoy: Convoy;
  own: ConvoyMember;
  offline: OfflineReadiness;
}): ReactNode {
  const { install, steps } = useInstall();
  const ofPhone = useFindings(install, own.isPassenger);
  const map: Finding = { ...offline, result: MAP_RESULTS[offline.status] };
  const findings = { ...ofPhone, 'offline-map': map };
  const failed = PHONE_CHECKS.filter((check) => findings[check]?.result === 'failed');
  // To the leader, a map that is half downloaded is not there: the app may be closed at any moment.
  const isDownloading = offline.status === 'downloading';
  useReport(convoy.id, own, ofPhone && (isDownloading ? [...failed, 'offline-map'] : failed));
  if (!ofPhone) return null;
  const isSetUp = failed.length === 0 && !isDownloading;
  const lockedScreen = findings['locked-screen'];
  return (
    <>
      <Section title={failed.length > 0 ? t('Before you set off') : undefined}>
        {failed.map((check) => (
          <FindingRow key={check} check={check} finding={findings[check]} />
        ))}
        <PhoneCheckRow
          more={{ 'offline-map': map }}
          {...(isSetUp
            ? {
                color: 'secondary',
                title: t('This phone is set up'),
                subtitle: lockedScreen?.result === 'noted' ? lockedScreen.message : undefined,
              }
            : { subtitle: convoy.role === 'leader' ? undefined : t('Your leader sees what is not set up.') })}
        />
      </Section>
      {steps}
    </>
  );
}
