import type { Convoy } from '@convoy/contract';
import type { ReactNode } from 'react';
import { SkipNotice, StorageNotice } from '@/features/drive/SoloParts';
import { NoticeStack } from '@/features/navigation/NoticeStack';
import { TapForSound } from '@/features/navigation/TapForSound';
import { VoiceNotice } from '@/features/voice/VoiceControls';
import { Admissions } from './Admissions';
import { AlertReceipt, Bulletin, UnsentAlertNotice } from './Bulletin';
import { RollCallCard } from './RollCallCard';
import { BlockedNotice, ConnectionNotice, ForegroundNotice, SharingProblem } from './notices';
import { useIsOwnDrive } from './use-convoy';

/** All that can lie over a convoy's map: news, then what is broken or wants an answer, then what merely lasts. */
export function RunNotices({ convoy }: { convoy: Convoy }): ReactNode {
  const isOwnDrive = useIsOwnDrive(convoy);
  return (
    <NoticeStack>
      {isOwnDrive && <Bulletin />}
      <TapForSound />
      <StorageNotice />
      <UnsentAlertNotice />
      <ConnectionNotice />
      <Admissions convoy={convoy} />
      <SharingProblem convoy={convoy} />
      {isOwnDrive && <VoiceNotice />}
      {isOwnDrive && <AlertReceipt convoy={convoy} />}
      <RollCallCard convoy={convoy} />
      {isOwnDrive && <SkipNotice except={convoy.calledStop?.name} />}
      {isOwnDrive && <ForegroundNotice />}
      <BlockedNotice convoy={convoy} />
    </NoticeStack>
  );
}
