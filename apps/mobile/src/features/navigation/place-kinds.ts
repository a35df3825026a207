import type { Place } from '@convoy/contract';
import { t } from '@convoy/words';
import type { IconName } from '@/ui';

export const KINDS: Record<Place['kind'], { word: () => string; icon: IconName }> = {
  town: { word: () => t('Town'), icon: 'city-variant-outline' },
  street: { word: () => t('Street'), icon: 'road-variant' },
  address: { word: () => t('Address'), icon: 'home-outline' },
  fuel: { word: () => t('Fuel'), icon: 'gas-station' },
  charging: { word: () => t('Charging|for electric cars'), icon: 'ev-station' },
  cafe: { word: () => t('Café'), icon: 'coffee' },
  food: { word: () => t('Food'), icon: 'silverware-fork-knife' },
  toilets: { word: () => t('Toilets'), icon: 'human-male-female' },
  parking: { word: () => t('Parking'), icon: 'parking' },
  viewpoint: { word: () => t('Viewpoint'), icon: 'binoculars' },
  pass: { word: () => t('Mountain pass'), icon: 'image-filter-hdr' },
  coordinates: { word: () => t('Coordinates'), icon: 'crosshairs' },
  place: { word: () => t('Place'), icon: 'map-marker-outline' },
};
