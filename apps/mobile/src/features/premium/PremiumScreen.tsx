import { FREE_CAR_LIMIT, type Store } from '@convoy/contract';
import { t } from '@convoy/words';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { queries, refresh, useFresh, useUser } from '@/data';
import { driver } from '@/driver';
import { buy, manageSubscription, priceOf, restorePurchases, STORE } from '@/platform/purchases';
import {
  attempt,
  Button,
  Eyebrow,
  formatDay,
  Icon,
  type IconName,
  layout,
  Notice,
  Panel,
  QueryView,
  Screen,
  SPACE,
  Text,
  useColors,
} from '@/ui';

const freeFeatures = (): string[] => [
  t('Convoys, with voice, chat and alerts'),
  t('Navigation and route planning'),
  t('Drives, XP and leaderboards'),
  t('The feed, clubs and events'),
];

function Perk({ icon, title, children }: { icon: IconName; title: string; children: string }): ReactNode {
  return (
    <Panel style={styles.perk}>
      <Icon name={icon} size={40} color={useColors().primary} />
      <View style={layout.fill}>
        <Text variant="headlineSmall">{title}</Text>
        <Text variant="bodyMedium" muted>
          {children}
        </Text>
      </View>
    </Panel>
  );
}

function Offer({
  store,
  productId,
  isPaid,
}: {
  store: Store;
  productId: string;
  isPaid: boolean;
}): ReactNode {
  const user = useUser();
  const price = useQuery({
    queryKey: ['premium-price', productId],
    queryFn: () => priceOf(productId),
    meta: { isSaved: false },
  });
  const verify = (receipt: string): Promise<unknown> => driver.api.premium.verify({ store, receipt });
  const act = useMutation({
    mutationFn: (run: () => Promise<void>) => run(),
    onSettled: () => Promise.all([driver.session.refreshUser(), refresh(queries.premium.key())]),
  });
  return (
    <>
      {!user.isPremium && (
        <QueryView query={price}>
          {(text) => (
            <Button
              label={t('Subscribe for {price}', { price: text })}
              isBusy={act.isPending}
              onPress={() => act.mutate(() => buy(productId, user.id, verify))}
            />
          )}
        </QueryView>
      )}
      {isPaid && (
        <Button
          kind="secondary"
          label={t('Manage subscription')}
          onPress={() => attempt(manageSubscription(productId))}
        />
      )}
      <Text variant="bodySmall" muted>
        {t('It renews until you cancel it in your store account.')}
      </Text>
      <View style={layout.wrap}>
        <Button
          kind="quiet"
          label={t('Restore purchases')}
          isDisabled={act.isPending}
          onPress={() => act.mutate(() => restorePurchases(productId, verify))}
        />
        <Button kind="quiet" label={t('Terms')} onPress={() => router.push('/terms')} />
      </View>
    </>
  );
}

export function PremiumScreen(): ReactNode {
  const status = useFresh(queries.premium.status.queryOptions());
  return (
    <Screen title={t('Premium')} query={status}>
      <Text variant="displayMedium">{t('A bigger garage, and your own soundtrack')}</Text>
      <Perk icon="garage-variant" title={t('More than {limit} cars', { limit: FREE_CAR_LIMIT })}>
        {t('Room for the whole fleet. If Premium lapses, every car stays.')}
      </Perk>
      <Perk icon="music" title={t('Music mode')}>
        {t('Your music plays in place of the chatter. Turns and alerts speak over it, and Talk still works.')}
      </Perk>
      <QueryView query={status}>
        {({ isPremium, expiresAt, stores, productId }) => (
          <>
            {isPremium && (
              <Notice
                icon="star"
                title={t('You have Premium')}
                message={expiresAt ? t('Paid until {day}.', { day: formatDay(expiresAt) }) : undefined}
              />
            )}
            {STORE && stores.includes(STORE) ? (
              <Offer store={STORE} productId={productId} isPaid={expiresAt !== null} />
            ) : (
              !isPremium && (
                <Notice
                  message={
                    stores.length > 0 && !STORE
                      ? t('Premium is bought in the phone app, and then works here too.')
                      : t('This server has no store set up. Whoever runs it can grant you Premium.')
                  }
                />
              )
            )}
          </>
        )}
      </QueryView>
      <View style={styles.free}>
        <Eyebrow>{t('Free for everyone')}</Eyebrow>
        {freeFeatures().map((line) => (
          <View key={line} style={layout.row}>
            <Icon name="check" size={20} />
            <Text style={layout.fill}>{line}</Text>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  perk: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l, padding: SPACE.l },
  free: { gap: SPACE.s },
});
