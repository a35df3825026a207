import { t } from '@convoy/words';
import { z } from 'zod';
import { Person } from './account';
import { ById, Done, get, Id, pageOf, PageQuery, post, requiredText, Timestamp } from './common';
import { Media } from './media';

export const REPORT_KINDS = ['user', 'post', 'comment', 'message', 'car', 'club', 'event', 'convoy'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const NewReport = z.object({
  kind: z.enum(REPORT_KINDS),
  targetId: Id,
  reason: requiredText(500, () => t('Reason is required')),
});
export type NewReport = z.output<typeof NewReport>;

export const Report = z.object({
  id: Id,
  kind: z.enum(REPORT_KINDS),
  reason: z.string(),
  author: Person.nullable(),
  /** What the reported thing says and shows now. */
  text: z.string(),
  media: z.array(Media),
  createdAt: Timestamp,
});
export type Report = z.output<typeof Report>;

/** `suspend` also removes. */
export const Verdict = z.enum(['dismiss', 'remove', 'suspend']);
export type Verdict = z.output<typeof Verdict>;

export const reportsContract = {
  create: post('/reports').input(NewReport).output(Done),
  list: get('/reports').input(PageQuery).output(pageOf(Report)),
  resolve: post('/reports/{id}/resolve')
    .input(ById.extend({ verdict: Verdict }))
    .output(Done),
};
