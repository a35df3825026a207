const XP_PER_LEVEL_SQUARED = 100;

export function levelForXp(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_PER_LEVEL_SQUARED)) + 1;
}

/** The XP at which a level begins. */
export function xpForLevel(level: number): number {
  return (level - 1) ** 2 * XP_PER_LEVEL_SQUARED;
}
