export const EVENT_TYPES = ['meet', 'coffee', 'cruise'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_VISIBILITIES = ['public', 'club'] as const;
export type EventVisibility = (typeof EVENT_VISIBILITIES)[number];
