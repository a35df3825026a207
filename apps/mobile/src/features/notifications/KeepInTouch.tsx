import { DAY_MS } from '@convoy/core';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { log } from '@/platform/log';
import { storage } from '@/platform/storage';
import { type Action, Button, Icon, type IconName, layout, Panel, SPACE, Text } from '@/ui';
import { useInstall } from './InstallSteps';
import { enablePushes, type PushStatus, usePushStatus } from './push-status';

const PUT_OFF_KEY = 'keep-in-touch-put-off-at';
const PUT_OFF_MS = 30 * DAY_MS;

const useIsPutOff = create<boolean>(() => true);
storage
  .getItem(PUT_OFF_KEY)
  .then(
    (ts) => useIsPutOff.setState(Date.now() - Number(ts) < PUT_OFF_MS),
    log.failure('read when an offer was put off'),
  );

function putOff(): void {
  useIsPutOff.setState(true);
  storage.setItem(PUT_OFF_KEY, String(Date.now())).catch(log.failure('put an offer off'));
}

interface Offer extends Action {
  icon: IconName;
  message: string;
}

function nextOffer(status: PushStatus, install: (() => void) | null): Offer | null {
  if (status === 'can-ask')
    return {
      icon: 'bell-ring-outline',
      message: t('Get a notification when plans change or a convoy starts.'),
      label: t('Turn on'),
      onPress: () => void enablePushes(),
    };
  if (!install || status === 'checking') return null;
  return {
    icon: 'cellphone-arrow-down',
    message:
      status === 'needs-install'
        ? t('To hear when plans change or a convoy starts, add this app to your Home Screen.')
        : t('Put this app on your home screen, and it opens full screen in one tap.'),
    label: status === 'needs-install' ? t('Show me how') : t('Install'),
    onPress: install,
  };
}

/** Offers notifications, then the home screen. It belongs where the user has just gained something to hear about. */
export function KeepInTouch({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { install, steps } = useInstall();
  const offer = nextOffer(usePushStatus(), install);
  if (useIsPutOff() || !offer) return null;
  return (
    <View style={style}>
      <Panel style={styles.panel}>
        <View style={styles.pitch}>
          <Icon name={offer.icon} />
          <Text variant="bodyMedium" style={layout.fill}>
            {offer.message}
          </Text>
        </View>
        <View style={[layout.wrap, styles.answers]}>
          <Button kind="secondary" label={t('Not now')} onPress={putOff} />
          <Button label={offer.label} onPress={offer.onPress} />
        </View>
      </Panel>
      {steps}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.m, gap: SPACE.s },
  pitch: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingHorizontal: SPACE.xs },
  answers: { justifyContent: 'flex-end' },
});
