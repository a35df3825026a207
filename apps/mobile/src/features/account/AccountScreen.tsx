import type { ReactNode } from 'react';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { Avatar, Button, Row, Screen, Section, Segments, toastError } from '@/ui';

export function AccountScreen(): ReactNode {
  const user = useUser();
  return (
    <Screen title="Profile" isTab>
      <Section>
        <Row leading={<Avatar person={user} />} title={`@${user.handle}`} subtitle={user.email} />
      </Section>
      <Segments
        label="Units"
        options={{ km: 'Kilometres', mi: 'Miles' }}
        value={user.units}
        onChange={(units) => void driver.session.updateUser({ units }).catch(toastError)}
      />
      <Button
        kind="danger"
        label="Sign out"
        onPress={() => void driver.session.signOut().catch(toastError)}
      />
    </Screen>
  );
}
