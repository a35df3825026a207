import { FREE_CAR_LIMIT, type Store } from '@convoy/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { queries, refresh, useUser } from '@/data';
import { driver } from '@/driver';
import { buy, priceOf, restorePurchases, STORE } from '@/platform/purchases';
import { Button, formatDay, Notice, QueryView, Row, Screen, Section, Text } from '@/ui';

function Offer({ store, productId }: { store: Store; productId: string }): ReactNode {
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
              label={`Subscribe for ${text}`}
              isBusy={act.isPending}
              onPress={() => act.mutate(() => buy(productId, user.id, verify))}
            />
          )}
        </QueryView>
      )}
      <Button
        kind="secondary"
        label="Restore purchases"
        isDisabled={act.isPending}
        onPress={() => act.mutate(() => restorePurchases(productId, verify))}
      />
      <Text variant="bodySmall" muted>
        It renews until you cancel it in your store account. If it lapses, every car stays.
      </Text>
    </>
  );
}

export function PremiumScreen(): ReactNode {
  const status = useQuery(queries.premium.status.queryOptions());
  useEffect(() => void driver.session.refreshUser().catch(() => {}), []);
  return (
    <Screen title="Premium">
      <Section>
        <Row
          icon="garage-variant"
          title={`More than ${FREE_CAR_LIMIT} cars`}
          subtitle="Room in the garage for the whole fleet."
        />
        <Row
          icon="music"
          title="Music mode"
          subtitle="Your music plays on. Turns and alerts speak over it, and Talk still works."
        />
      </Section>
      <Text muted>Everything else is free, and stays free.</Text>
      <QueryView query={status}>
        {({ isPremium, expiresAt, stores, productId }) => (
          <>
            {isPremium && (
              <Notice
                icon="star"
                title="You have Premium"
                message={expiresAt ? `Paid until ${formatDay(expiresAt)}.` : undefined}
              />
            )}
            {STORE && stores.includes(STORE) ? (
              <Offer store={STORE} productId={productId} />
            ) : (
              !isPremium && (
                <Notice
                  tone="warning"
                  message={
                    stores.length > 0 && !STORE
                      ? 'Premium is bought in the phone app, and then works here too.'
                      : 'This server has no store set up. Whoever runs it can grant you Premium.'
                  }
                />
              )
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
