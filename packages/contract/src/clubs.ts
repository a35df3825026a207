export const CLUB_ROLES = ['owner', 'admin', 'member'] as const;
export type ClubRole = (typeof CLUB_ROLES)[number];

/** Only active members are counted or see anything private. */
export const CLUB_STATUSES = ['pending', 'active', 'banned'] as const;
export type ClubStatus = (typeof CLUB_STATUSES)[number];
