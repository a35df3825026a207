import { KeptFile, StoredPost, StoredValue } from '@convoy/client';
import { countCharacters, MAX_CAPTION_CHARACTERS, MAX_POST_PHOTOS, PostDetails } from '@convoy/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { z } from 'zod';
import { queries, useUser } from '@/data';
import { driver } from '@/driver';
import { ClubPicker, useOwnClubs } from '@/features/clubs/ClubRow';
import { CarPicker } from '@/features/garage/CarPlate';
import { MediaTray, useIsPicking } from '@/features/media/MediaTray';
import { dropKeptFiles } from '@/features/media/uploads';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
import {
  attempt,
  Button,
  CheckRow,
  confirm,
  goBack,
  IconButton,
  Input,
  isRefused,
  Notice,
  Panel,
  QueryScreen,
  QueryView,
  Screen,
  Section,
} from '@/ui';
import { DriveTrace } from './DriveTrace';

const PostDraft = StoredPost.extend({ files: z.array(KeptFile) });
type PostDraft = z.output<typeof PostDraft>;

const BLANK: PostDraft = { caption: '', files: [], isLocal: true };

const storedDraftOf = (userId: string): StoredValue<PostDraft> =>
  new StoredValue(driver.ports.storage, `post-draft:${userId}`, PostDraft);

export async function discardPostDraft(userId: string): Promise<void> {
  await dropKeptFiles((await storedDraftOf(userId).read())?.files ?? []);
  await storedDraftOf(userId).remove();
}

function Composer({
  initial,
  onChange,
  onPost,
  onDiscard,
}: {
  initial: PostDraft;
  onChange: (draft: PostDraft) => void;
  onPost: (draft: PostDraft) => Promise<void>;
  onDiscard: () => Promise<void>;
}): ReactNode {
  const { homePlace } = useUser();
  const clubs = useOwnClubs() ?? [];
  const [draft, setDraft] = useState(initial);
  const { caption, files, carId, clubId, driveId, isLocal } = draft;
  const drive = useQuery(
    queries.posts.previewDrive.queryOptions({ input: driveId ? { id: driveId } : skipToken }),
  );
  const change = (changes: Partial<PostDraft>): void => {
    setDraft({ ...draft, ...changes });
    onChange({ ...draft, ...changes });
  };
  const post = useMutation({ mutationFn: () => onPost(draft) });
  const captionError = PostDetails.shape.caption.safeParse(caption).error?.issues[0]?.message;
  const isEmpty = !caption.trim() && files.length === 0 && !driveId;
  const isPicking = useIsPicking();
  const askToDiscard = async (): Promise<void> => {
    if (!(await confirm({ title: 'Discard this draft?', action: 'Discard', isDestructive: true }))) return;
    await onDiscard();
    goBack();
  };
  return (
    <Screen
      title="New post"
      actions={
        !isEmpty &&
        !isPicking && (
          <IconButton
            icon="delete-outline"
            label="Discard the draft"
            onPress={() => attempt(askToDiscard())}
          />
        )
      }
      footer={
        <Button
          label="Post"
          isDisabled={
            isEmpty || isPicking || post.isSuccess || captionError !== undefined || isRefused(drive.error)
          }
          isBusy={post.isPending}
          onPress={() => post.mutate()}
        />
      }
    >
      {driveId && (
        <>
          <QueryView query={drive}>
            {(data) => (
              <Panel>
                <DriveTrace drive={data} />
              </Panel>
            )}
          </QueryView>
          <Notice
            icon="eye-off-outline"
            message="About a kilometre is hidden at each end, and so is your speed."
            action={{ label: 'Remove', onPress: () => change({ driveId: null }) }}
          />
        </>
      )}
      <Input
        label="Caption"
        multiline
        value={caption}
        error={captionError}
        hint={`${countCharacters(caption)} / ${MAX_CAPTION_CHARACTERS.toLocaleString('en')}. Your draft is kept if you leave.`}
        onChangeText={(text) => change({ caption: text })}
      />
      <MediaTray<KeptFile>
        items={files}
        limit={MAX_POST_PHOTOS}
        allowsClip
        onChange={(next) => change({ files: next })}
      />
      <Section>
        <CarPicker value={carId} onChange={(id) => change({ carId: id })} />
        {(clubs.length > 0 || clubId) && (
          <ClubPicker clubs={clubs} value={clubId} onChange={(id) => change({ clubId: id })} />
        )}
        {homePlace && (
          <CheckRow
            icon="map-marker-radius-outline"
            title={`Show to drivers near ${homePlace}`}
            subtitle="By your home area, never by GPS."
            isOn={isLocal}
            onChange={(isOn) => change({ isLocal: isOn })}
          />
        )}
      </Section>
    </Screen>
  );
}

/** With `draftId` it edits a post that the server refused, which stays in the outbox until it is posted again. */
export function ComposerScreen(): ReactNode {
  const { driveId, carId, clubId, draftId } = useLocalSearchParams<{
    carId?: string;
    driveId?: string;
    clubId?: string;
    draftId?: string;
  }>();
  const user = useUser();
  const stored = useMemo(() => storedDraftOf(user.id), [user.id]);
  const refused = useOutboxItems('post').find(({ id }) => id === draftId);
  const saved = useQuery({
    queryKey: ['post-draft'],
    queryFn: () => stored.read(),
    gcTime: 0,
    staleTime: Infinity,
    meta: { isSaved: false },
  });
  const post = async ({ files, ...details }: PostDraft): Promise<void> => {
    await driver.outbox.add({
      id: refused?.id ?? driver.ports.randomUuid(),
      kind: 'post',
      post: details,
      files: files.map((file) => ({ ...file, mediaId: undefined })),
    });
    if (!refused) await stored.remove();
    if (clubId) goBack();
    else router.dismissTo('/');
  };
  const keep = ({ files, ...details }: PostDraft): Promise<void> =>
    refused ? driver.outbox.add({ ...refused, post: details, files }) : stored.write({ ...details, files });
  return (
    <QueryScreen title="New post" query={saved}>
      {(draft) => (
        <Composer
          // After a reload the outbox can be read later than the draft.
          key={refused?.id}
          initial={
            refused
              ? { ...refused.post, files: refused.files }
              : {
                  ...(draft ?? BLANK),
                  ...(driveId && { driveId }),
                  ...(carId && { carId }),
                  ...(clubId && { clubId }),
                }
          }
          onChange={(next) => attempt(keep(next))}
          onPost={post}
          onDiscard={() => (refused ? driver.outbox.discard(refused.id) : discardPostDraft(user.id))}
        />
      )}
    </QueryScreen>
  );
}
