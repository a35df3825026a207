import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, Text } from '@/ui';

const terms = (): [title: string, text: string][] => [
  [
    t('Drive first'),
    t(
      'You are responsible for how you drive. Obey the law and the road signs over anything that the app says, and do not handle your phone at the wheel. Racing is not allowed, and speed is never ranked or rewarded.',
    ),
  ],
  [
    t('Your location'),
    t(
      'It is shared only during a drive that you start or join, with the people that the app names, and stops when you leave or the drive ends. Live positions are never stored. A recorded drive is yours alone until you post it, and a post hides both of its ends.',
    ),
  ],
  [
    t('What you write'),
    t(
      'There is no tolerance for abuse, hate, threats, sexual content, spam, or anything illegal or that is not yours to share. You keep the rights to what you write, and let this server store it and show it to its audience.',
    ),
  ],
  [
    t('Reporting and blocking'),
    t(
      'You can report anything that someone wrote, and block anyone. This server’s moderators remove what breaks these terms and suspend those who post it.',
    ),
  ],
  [
    t('Your data'),
    t(
      'Settings lets you export everything that this server holds about you, and delete your account. Deleting leaves only your leaderboard distances, without your name.',
    ),
  ],
];

export function TermsScreen(): ReactNode {
  return (
    <Screen title={t('Terms of use')}>
      {terms().map(([title, text]) => (
        <View key={title}>
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          <Text muted>{text}</Text>
        </View>
      ))}
    </Screen>
  );
}
