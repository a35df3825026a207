import { KeptFile, StoredPost, StoredValue } from '@convoy/client';
import { z } from 'zod';
import { driver } from '@/driver';
import { dropKeptFiles } from '@/features/media/uploads';

export const PostDraft = StoredPost.extend({ files: z.array(KeptFile) });
export type PostDraft = z.output<typeof PostDraft>;

export const storedDraftOf = (userId: string): StoredValue<PostDraft> =>
  new StoredValue(driver.ports.storage, `post-draft:${userId}`, PostDraft);

export async function discardPostDraft(userId: string): Promise<void> {
  await dropKeptFiles((await storedDraftOf(userId).read())?.files ?? []);
  await storedDraftOf(userId).remove();
}
