import type { ConvoyEnding, LocationAccess, SharingStatus } from '@convoy/core';
import { t } from '@convoy/words';

/** `goesOn` is for a car whose guidance outlasts End. */
export function describeEnding(ending: ConvoyEnding, goesOn = false): string {
  switch (ending) {
    case 'ended':
      return goesOn
        ? t('The convoy has ended. Directions go on while the app is open.')
        : t('The convoy has ended.');
    case 'expired':
      return t('The convoy has ended, 12 hours after its start.');
    case 'left':
      return t('You have left the convoy.');
    case 'removed':
      return t('You were removed from the convoy.');
  }
}

export function describeTakeover(): string {
  return t('Another of your devices has taken over this drive.');
}

export function describeSoloRefusal(status: SharingStatus): string {
  if (status === 'no-convoy') return t('Sign in to record a drive.');
  return status === 'passenger'
    ? t('You are riding in a convoy as a passenger. Leave it to record a drive.')
    : t('You are driving in a convoy, which already records this drive.');
}

export function describeNoLocation(access: LocationAccess): string {
  if (access === 'off') return t('Location is switched off on this phone. Turn it on to record a drive.');
  return access === 'approximate'
    ? t('Your location is only approximate. Turn on precise location in your settings to record a drive.')
    : t('Recording needs your location. Allow it in your settings.');
}
