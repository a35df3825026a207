import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { shareScreen } from '@/data';
import { driver } from '@/driver';
import { attempt, Icon, layout, Panel, Row, Section, SPACE, TARGET, Text, Touchable, useColors } from '@/ui';

/** The frame of the badge that says who can see you. */
export function Badge({
  isSeen,
  isCrowded,
  words,
  onPress,
  children,
}: {
  isSeen: boolean;
  /** Gives the open eye's room to the words. */
  isCrowded?: boolean;
  words: string;
  onPress?: () => void;
  children?: ReactNode;
}): ReactNode {
  const colors = useColors();
  return (
    <Panel style={styles.badge}>
      <Touchable role={onPress ? 'button' : undefined} onPress={onPress} style={styles.words}>
        {!(isCrowded && isSeen) && (
          <Icon
            name={isSeen ? 'eye' : 'eye-off-outline'}
            size={20}
            color={isSeen ? colors.secondary : undefined}
          />
        )}
        <Text variant="bodySmall" numberOfLines={3} style={layout.fill}>
          {words}
        </Text>
      </Touchable>
      {children}
    </Panel>
  );
}

async function shareWatchLink(convoyId: string | null): Promise<void> {
  shareScreen(t('Follow my drive:'), await driver.watchLink.create(convoyId));
}

export function WatchLinkControls({ convoyId }: { convoyId: string | null }): ReactNode {
  const hasLink = useStore(driver.watchLink.state, ({ link }) => link !== null);
  return (
    <Section title={t('Watch link')}>
      <Row
        icon="link-variant"
        title={hasLink ? t('Share the watch link again') : t('Make a watch link')}
        subtitle={t('Anyone who has it sees you alone and your arrival time, until this drive ends.')}
        onPress={() => attempt(shareWatchLink(convoyId))}
      />
      {hasLink && (
        <Row
          icon="link-variant-off"
          color="error"
          title={t('Revoke the watch link')}
          trailing={null}
          onPress={() => attempt(driver.watchLink.revoke())}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.xs },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TARGET.parked,
    paddingLeft: SPACE.s,
    paddingVertical: 2,
  },
});
