import type { ConvoyChannel, Marker } from '@convoy/client';
import { alertName } from '@convoy/contract';
import {
  type CarPosition,
  Glide,
  type LatLon,
  type MarkerState,
  type Pose,
  type RouteLine,
} from '@convoy/core';
import { t } from '@convoy/words';
import type { Feature } from 'geojson';
import { driver } from '@/driver';
import { carFeature } from './features';
import { describeMarker } from './marker-look';

/** States that the leader most needs to see keep their names when cars bunch. */
const RANKS: Record<MarkerState, number> = {
  lagging: 1,
  stopped: 2,
  'signal-lost': 3,
  driving: 4,
  arrived: 5,
  'not-sharing': 6,
};

const rankOf = ({ state, isOld }: Marker): number => RANKS[isOld ? 'signal-lost' : state];

const MAX_NAME_LENGTH = 13;
const shorten = (handle: string): string =>
  handle.length > MAX_NAME_LENGTH ? `${handle.slice(0, MAX_NAME_LENGTH - 1)}…` : handle;

/** Works out where each car is drawn at any moment. It holds no React, so a position redraws no screen. */
export class CarScene {
  private readonly glides = new Map<string, Glide>();

  constructor(private readonly channel: ConvoyChannel | null) {}

  ownPose(now: number): Pose | null {
    const { position, line } = driver.guidance.state.getState();
    return position && this.poseOf('', position, line, now);
  }

  /** Everyone but this car, and the hazards. */
  others(now: number, nameSideOf: (place: LatLon) => 'left' | 'right'): Feature[] {
    const { convoy, isLive = false } = this.channel?.state.getState() ?? {};
    const { planLine, line, position: own } = driver.guidance.state.getState();
    const { speakingUserIds } = driver.voice.state.getState();
    const { id: ownId, units = 'km' } = driver.session.user ?? {};
    const markers = this.channel?.markers.getState() ?? {};
    // Neighbours in trouble take turns above and below the road, so that each keeps its name.
    const troubled = Object.values(markers)
      .filter((marker) => marker !== markers[ownId ?? ''] && rankOf(marker) < RANKS.driving)
      .sort((a, b) => (b.behindM ?? 0) - (a.behindM ?? 0));
    const rowOf = (marker: Marker): 'above' | 'level' | 'below' =>
      !troubled.includes(marker) ? 'level' : troubled.indexOf(marker) % 2 === 0 ? 'above' : 'below';
    const cars = (convoy?.members ?? []).flatMap(({ userId, person }) => {
      const marker = markers[userId];
      if (!marker?.position || marker.state === 'not-sharing' || (own && userId === ownId)) return [];
      const { position, state } = marker;
      // A last known position stays where it was heard.
      const pose =
        isLive && state !== 'signal-lost' ? this.poseOf(userId, position, planLine ?? line, now) : position;
      const isSpeaking = speakingUserIds.includes(userId);
      const detail = isSpeaking
        ? t('Speaking')
        : state === 'driving'
          ? ''
          : describeMarker(marker, units, now);
      const tone = isSpeaking ? 'speaking' : state === 'lagging' ? 'warning' : 'plain';
      const rank = isSpeaking || userId === convoy?.leaderId ? 0 : rankOf(marker);
      return [
        carFeature(pose, {
          icon: state,
          label: `@${shorten(person.handle)}${detail && `\n${detail}`}`,
          nameSide: nameSideOf(pose),
          nameRow: rowOf(marker),
          rank,
          tone,
          opacity: isLive && !marker.isOld ? 1 : 0.45,
        }),
      ];
    });
    const hazards = this.channel ? driver.runDay.state.getState().hazards : [];
    return [
      ...cars,
      ...hazards.map(({ place, kind }) =>
        carFeature(
          { ...place, heading: 0 },
          { icon: 'hazard', label: alertName(kind), tone: 'warning', nameSide: nameSideOf(place) },
        ),
      ),
    ];
  }

  /** Every car's last position, for showing them all. */
  positions(): LatLon[] {
    return Object.values(this.channel?.markers.getState() ?? {}).flatMap(({ position }) => position ?? []);
  }

  private poseOf(key: string, position: CarPosition, line: RouteLine | null, now: number): Pose {
    const earlier = this.glides.get(key);
    const glide = earlier?.position === position ? earlier : new Glide(position, line, now, earlier);
    this.glides.set(key, glide);
    return glide.at(now);
  }
}
