import { type Convoy, type ConvoyMember, isAboard } from '@convoy/contract';

/** Who could take the lead, the fittest first: drivers whose app is open, from the front of the convoy. */
export function heirsOf(
  { members, leaderId }: Convoy,
  onlineUserIds: readonly string[],
  roadOrder: readonly { userId: string }[],
): ConvoyMember[] {
  const places = new Map(roadOrder.map(({ userId }, index) => [userId, index]));
  const placeOf = ({ userId }: ConvoyMember): number => places.get(userId) ?? places.size;
  const unfitness = ({ userId, isPassenger }: ConvoyMember): number =>
    (onlineUserIds.includes(userId) ? 0 : 2) + (isPassenger ? 1 : 0);
  return members
    .filter(({ userId, status }) => isAboard(status) && userId !== leaderId)
    .sort((a, b) => unfitness(a) - unfitness(b) || placeOf(a) - placeOf(b));
}
