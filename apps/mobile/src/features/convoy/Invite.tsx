import { type Convoy, isAboard } from '@convoy/contract';
import { t } from '@convoy/words';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { queries, serverUrlOf, shareScreen, useFresh, useIsAtTheWheel, useUser } from '@/data';
import { driver } from '@/driver';
import { useOwnClubs } from '@/features/own-clubs/ClubPicker';
import {
  attempt,
  Avatar,
  Button,
  Input,
  layout,
  Panel,
  QueryView,
  Row,
  Section,
  Sheet,
  Stat,
  Tag,
  useDebounced,
} from '@/ui';

function InviteByName({ convoy }: { convoy: Convoy }): ReactNode {
  const user = useUser();
  const [text, setText] = useState('');
  const [sentIds, setSentIds] = useState<string[]>([]);
  const q = useDebounced(text.trim());
  const found = useQuery(
    queries.people.search.queryOptions({ input: { q }, enabled: q !== '', meta: { isSaved: false } }),
  );
  const following = useFresh(queries.people.following.queryOptions({ input: { id: user.id, limit: 50 } }));
  const clubs = useOwnClubs() ?? [];
  const isAtTheWheel = useIsAtTheWheel();
  const invite = useMutation({
    mutationFn: ({ id, isClub }: { id: string; isClub?: boolean }) =>
      isClub
        ? driver.api.clubs.inviteToConvoy({ id, convoyId: convoy.id })
        : driver.api.convoys.invite({ id: convoy.id, userIds: [id] }),
    onSuccess: (_reply, { id }) => setSentIds((ids) => [...ids, id]),
  });
  const button = (id: string, name: string, isClub?: boolean): ReactNode =>
    convoy.members.some(({ userId, status }) => userId === id && isAboard(status)) ? (
      <Tag label={t('Joined')} />
    ) : sentIds.includes(id) ? (
      <Tag label={t('Invited')} color="secondary" />
    ) : (
      <Button
        kind="secondary"
        label={t('Invite')}
        accessibleName={t('Invite {name}', { name })}
        onPress={() => invite.mutate({ id, isClub })}
      />
    );
  return (
    <>
      {clubs.length > 0 && (
        <Section title={t('A whole club')}>
          {clubs.map(({ id, name, memberCount }) => (
            <Row
              key={id}
              title={name}
              subtitle={t('{memberCount, plural, one {# member} other {# members}}', { memberCount })}
              trailing={button(id, name, true)}
            />
          ))}
        </Section>
      )}
      {!isAtTheWheel && (
        <Input
          label={t('Find by handle')}
          icon="magnify"
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      )}
      <QueryView query={q ? found : following}>
        {({ items }) =>
          items.length > 0 && (
            <Section>
              {items.map((person) => (
                <Row
                  key={person.id}
                  leading={<Avatar person={person} />}
                  title={`@${person.handle}`}
                  trailing={button(person.id, `@${person.handle}`)}
                />
              ))}
            </Section>
          )
        }
      </QueryView>
    </>
  );
}

/** The code, its link and its QR code; for the leader, also invitations and a new code. */
export function Invite({ convoy }: { convoy: Convoy }): ReactNode {
  const [isInviting, setInviting] = useState(false);
  const path = `/join/${convoy.code}`;
  if (!convoy.code) return null;
  return (
    <Panel style={[layout.padded, layout.stack]}>
      <View style={layout.row}>
        <View style={[layout.fill, layout.stack]}>
          <Stat label={t('Invite code')} value={convoy.code} variant="displayMedium" color="primary" />
          <Button
            kind="secondary"
            icon="share-variant"
            label={t('Share link')}
            onPress={() => shareScreen(t('Join {name}:', { name: convoy.name }), path)}
          />
        </View>
        <QRCode value={serverUrlOf(path)} size={128} quietZone={10} />
      </View>
      {convoy.role === 'leader' && (
        <View style={layout.row}>
          <Button
            kind="secondary"
            icon="account-plus-outline"
            label={t('Invite')}
            style={layout.fill}
            onPress={() => setInviting(true)}
          />
          <Button
            kind="secondary"
            icon="refresh"
            label={t('New code')}
            style={layout.fill}
            onPress={() => attempt(driver.convoy.changeCode(convoy.id))}
          />
        </View>
      )}
      <Sheet title={t('Invite')} isOpen={isInviting} onClose={() => setInviting(false)}>
        <InviteByName convoy={convoy} />
      </Sheet>
    </Panel>
  );
}
