export const TROUBLES = ['off-route', 'stopped', 'silent'] as const;
export type Trouble = (typeof TROUBLES)[number];

export type Advice =
  | { kind: 'split'; aheadId: string; behindIds: string[]; gapS: number }
  /** These cars are one line again. It says nothing of any other. */
  | { kind: 'regrouped'; togetherIds: string[] }
  | CarAdvice;

/** `back` is for cars that were reported, and are with the group again. */
export interface CarAdvice {
  kind: Trouble | 'back';
  userIds: string[];
}
