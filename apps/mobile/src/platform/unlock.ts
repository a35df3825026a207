// A phone app needs no tap to speak, play or keep the screen on.

export function unlockForDrive(): void {}

export function useNeedsTap(): boolean {
  return false;
}

export function useUnlockOnTap(_isDriveNear: boolean): void {}
