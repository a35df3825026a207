import type { ConvoyEnding, LocationAccess, SharingStatus } from '@convoy/core';

/** `goesOn` is for a car whose guidance outlasts End. */
export function describeEnding(ending: ConvoyEnding, goesOn = false): string {
  switch (ending) {
    case 'ended':
      return goesOn
        ? 'The convoy has ended. Directions go on while the app is open.'
        : 'The convoy has ended.';
    case 'expired':
      return 'The convoy has ended, 12 hours after its start.';
    case 'left':
      return 'You have left the convoy.';
    case 'removed':
      return 'You were removed from the convoy.';
  }
}

export function describeTakeover(): string {
  return 'Another of your devices has taken over this drive.';
}

export function describeSoloRefusal(status: SharingStatus): string {
  if (status === 'no-convoy') return 'Sign in to record a drive.';
  return status === 'passenger'
    ? 'You are riding in a convoy as a passenger. Leave it to record a drive.'
    : 'You are driving in a convoy, which already records this drive.';
}

export function describeNoLocation(access: LocationAccess): string {
  if (access === 'off') return 'Location is switched off on this phone. Turn it on to record a drive.';
  return access === 'approximate'
    ? 'Your location is only approximate. Turn on precise location in your settings to record a drive.'
    : 'Recording needs your location. Allow it in your settings.';
}
