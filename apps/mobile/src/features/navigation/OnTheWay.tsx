import { type NamedPoint, ROADSIDE_KINDS, type RoadsideKind } from '@convoy/contract';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, layout, Row, Section, Sheet } from '@/ui';
import { AlongRoute } from './AlongRoute';
import { KINDS } from './place-kinds';

const titles = (): Record<RoadsideKind, string> => ({
  fuel: t('Fuel on the way'),
  charging: t('Charging on the way'),
  cafe: t('Coffee on the way'),
  food: t('Food on the way'),
  toilets: t('Toilets on the way'),
  parking: t('Parking on the way'),
  viewpoint: t('Viewpoints on the way'),
  pass: t('Passes on the way'),
});

/** Offers each kind of stop along a route. Fuel and coffee are a tap away, and the rest two. */
export function OnTheWay({
  polyline,
  onChoose,
}: {
  /** Missing while the route is being found. */
  polyline?: string;
  onChoose: (place: NamedPoint) => void;
}): ReactNode {
  const [shown, setShown] = useState<RoadsideKind | 'kinds' | null>(null);
  const buttons = [
    { shows: 'fuel', icon: KINDS.fuel.icon, label: t('Fuel') },
    { shows: 'cafe', icon: KINDS.cafe.icon, label: t('Coffee') },
    { shows: 'kinds', icon: 'dots-horizontal', label: t('More|kinds of stop') },
  ] as const;
  const choose = (place: NamedPoint): void => {
    setShown(null);
    onChoose(place);
  };
  return (
    <View style={layout.wrap}>
      {buttons.map(({ shows, ...button }) => (
        <Button
          key={shows}
          {...button}
          kind="secondary"
          style={styles.grow}
          onPress={() => setShown(shows)}
        />
      ))}
      {polyline && shown && (
        <Sheet
          title={shown === 'kinds' ? t('On the way') : titles()[shown]}
          isOpen
          onClose={() => setShown(null)}
        >
          {shown === 'kinds' ? (
            <Section>
              {ROADSIDE_KINDS.filter((kind) => !buttons.some(({ shows }) => shows === kind)).map((kind) => (
                <Row
                  key={kind}
                  icon={KINDS[kind].icon}
                  title={KINDS[kind].word()}
                  onPress={() => setShown(kind)}
                />
              ))}
            </Section>
          ) : (
            <AlongRoute polyline={polyline} kind={shown} onChoose={choose} />
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
