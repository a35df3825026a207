import { isRefused, KeptFile } from '@convoy/client';
import { countCharacters, MAX_CAPTION_CHARACTERS, MAX_POST_PHOTOS, PostDetails } from '@convoy/contract';
import type { Units } from '@convoy/core';
import { t } from '@convoy/words';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { queries, useUser } from '@/data';
import { driver } from '@/driver';
import { CarPicker, useCarsOf } from '@/features/garage/CarPlate';
import { MediaTray, useIsPicking } from '@/features/media/MediaTray';
import { useOutboxItems } from '@/features/outbox/OutboxStatus';
import { ClubPicker, useOwnClubs } from '@/features/own-clubs/ClubPicker';
import {
  attempt,
  CheckRow,
  confirm,
  FieldError,
  FormScreen,
  goBack,
  IconButton,
  Input,
  Latest,
  Notice,
  Panel,
  QueryView,
  refuse,
  Section,
  useSchemaForm,
} from '@/ui';
import { DriveTrace } from './DriveTrace';
import { discardPostDraft, PostDraft, storedDraftOf } from './post-draft';

const BLANK: PostDraft = { caption: '', files: [], isLocal: true };

const hiddenEnds = (): Record<Units, string> => ({
  km: t('About a kilometre is hidden at each end, and so is your speed.'),
  mi: t('About half a mile is hidden at each end, and so is your speed.'),
});

/** A list that has not loaded says nothing either way. */
const isGone = (id: string | null | undefined, own: { id: string }[] | undefined): boolean =>
  Boolean(id && own?.every((each) => each.id !== id));

interface Props {
  initial: PostDraft;
  onChange: (draft: PostDraft) => void;
  onPost: (draft: PostDraft, id: string) => Promise<void>;
  onPosted: () => void;
  onDiscard: () => Promise<void>;
}

function Composer({ initial, onChange, onPost, onPosted, onDiscard }: Props): ReactNode {
  const { id: userId, homePlace, units } = useUser();
  const [clubs, cars] = [useOwnClubs(), useCarsOf(userId).data?.items];
  const form = useSchemaForm(
    PostDraft,
    initial,
    async (draft, { id }) => {
      if (isGone(draft.clubId, clubs))
        refuse('clubId', t('Choose another club, or none. With none, anyone can see this post.'));
      if (isGone(draft.carId, cars)) refuse('carId', t('Choose another car, or none.'));
      await onPost(draft, id);
    },
    { onSaved: onPosted },
  );
  const { errors } = form.formState;
  const { caption, files, carId, clubId, driveId, isLocal } = PostDraft.parse(
    useWatch({ control: form.control }),
  );
  const drive = useQuery(
    queries.posts.previewDrive.queryOptions({ input: driveId ? { id: driveId } : skipToken }),
  );
  const change: typeof form.change = (name, value) => {
    form.change(name, value);
    onChange(PostDraft.parse(form.getValues()));
  };
  const captionError = PostDetails.shape.caption.safeParse(caption).error?.issues[0]?.message;
  const isEmpty = !caption.trim() && files.length === 0 && !driveId;
  const isPicking = useIsPicking();
  const askToDiscard = async (): Promise<void> => {
    if (!(await confirm({ title: t('Discard this draft?'), action: t('Discard'), isDestructive: true })))
      return;
    await onDiscard();
    goBack();
  };
  return (
    <FormScreen
      title={t('New post')}
      actions={
        !isEmpty &&
        !isPicking && (
          <IconButton
            icon="delete-outline"
            label={t('Discard the draft')}
            onPress={() => attempt(askToDiscard())}
          />
        )
      }
      form={form}
      action={t('Post|verb')}
      isGuarded={false}
      isDisabled={isEmpty || isPicking || captionError !== undefined || isRefused(drive.error)}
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
            message={hiddenEnds()[units]}
            action={{ label: t('Remove'), onPress: () => change('driveId', null) }}
          />
        </>
      )}
      <Input
        label={t('Caption')}
        multiline
        value={caption}
        error={captionError}
        hint={t('{count, number} / {limit, number}. Your draft is kept if you leave.', {
          count: countCharacters(caption),
          limit: MAX_CAPTION_CHARACTERS,
        })}
        onChangeText={(text) => change('caption', text)}
      />
      <MediaTray<KeptFile>
        items={files}
        limit={MAX_POST_PHOTOS}
        allowsClip
        onChange={(next) => change('files', next)}
      />
      <Section>
        <CarPicker value={carId} onChange={(id) => change('carId', id)} />
        {Boolean(clubId || clubs?.length) && (
          <ClubPicker clubs={clubs} value={clubId} onChange={(id) => change('clubId', id)} />
        )}
        {homePlace && (
          <CheckRow
            icon="map-marker-radius-outline"
            title={t('Show to drivers near {homePlace}', { homePlace })}
            subtitle={t('By your home area, never by GPS.')}
            isOn={isLocal}
            onChange={(isOn) => change('isLocal', isOn)}
          />
        )}
      </Section>
      <FieldError>{errors.clubId?.message ?? errors.carId?.message}</FieldError>
    </FormScreen>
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
  const post = async ({ files, ...details }: PostDraft, id: string): Promise<void> => {
    await driver.outbox.add({
      id: refused?.id ?? id,
      kind: 'post',
      post: details,
      files: files.map((file) => ({ ...file, mediaId: undefined })),
    });
    if (!refused) await stored.remove();
  };
  const keep = ({ files, ...details }: PostDraft): Promise<void> =>
    refused ? driver.outbox.add({ ...refused, post: details, files }) : stored.write({ ...details, files });
  return (
    <Latest title={t('New post')} load={() => stored.read()}>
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
          onPosted={clubId ? goBack : () => router.dismissTo('/')}
          onDiscard={() => (refused ? driver.outbox.discard(refused.id) : discardPostDraft(user.id))}
        />
      )}
    </Latest>
  );
}
