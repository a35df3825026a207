import type { Car } from '@convoy/contract';
import { t } from '@convoy/words';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { byCursor, type Cursor, queries, startingFromList, useFresh, useFreshPages, useUser } from '@/data';
import { PostList } from '@/features/feed/PostList';
import { CAR_PHOTO_ASPECT, CarActions, CarSpecs } from '@/features/garage/CarPlate';
import { Gallery } from '@/features/media/Gallery';
import { Button, carName, Divider, EmptyState, layout, PersonRow, QueryScreen, Screen } from '@/ui';

function CarPage({ car }: { car: Car }): ReactNode {
  const { id: carId, ownerId } = car;
  const isOwn = useUser().id === ownerId;
  const owner = useFresh(queries.people.get.queryOptions({ input: { id: ownerId } })).data;
  const posts = useFreshPages(
    queries.posts.ofUser.infiniteOptions({
      ...byCursor,
      input: (cursor: Cursor) => ({ id: ownerId, carId, cursor }),
    }),
  );
  const header = (
    <>
      <Gallery media={car.photos} alt={carName(car)} aspect={CAR_PHOTO_ASPECT} />
      <View style={[layout.padded, layout.stack]}>
        <CarSpecs car={car} />
        {isOwn && (
          <Button
            kind="secondary"
            icon="plus"
            label={t('Post about this car')}
            onPress={() => router.push({ pathname: '/posts/new', params: { carId } })}
          />
        )}
      </View>
      {owner && !isOwn && <PersonRow person={owner} subtitle={t('Owner')} />}
      <Divider />
    </>
  );
  return (
    <Screen title={`${car.make} ${car.model}`} body="list" actions={<CarActions car={car} />}>
      <PostList
        query={posts}
        header={header}
        wouldList={(post) => post.carId === carId}
        empty={<EmptyState icon="image-multiple-outline" title={t('No posts about this car yet')} />}
      />
    </Screen>
  );
}

/** A car, with the posts that are tagged with it as its build log. */
export function CarScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const car = useFresh(
    startingFromList(queries.garage.get.queryOptions({ input: { id } }), id, queries.garage.list.key()),
  );
  return (
    <QueryScreen title={t('Car')} query={car}>
      {(data) => <CarPage car={data} />}
    </QueryScreen>
  );
}
