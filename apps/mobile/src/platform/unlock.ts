// A phone app needs no tap to speak, play or keep the screen on.

export function unlockForDrive(): void {}

export function useNeedsTap(_isDriveNear: boolean): boolean {
  return false;
}
