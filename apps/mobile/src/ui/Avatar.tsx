import type { Person } from '@convoy/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrlOf } from '@/data/urls';
import { FONT } from './fonts';
import { Text } from './Text';
import { useColors } from './theme';

interface Props {
  person: Pick<Person, 'handle' | 'avatarUrl'>;
  size?: number;
}

export function Avatar({ person: { handle, avatarUrl }, size = 40 }: Props): ReactNode {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.surfaceVariant };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text
        allowFontScaling={false}
        style={{ fontFamily: FONT.condensed, fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {handle.slice(0, 2).toUpperCase()}
      </Text>
      {avatarUrl && (
        <Image
          accessibilityLabel=""
          source={serverUrlOf(avatarUrl)}
          recyclingKey={avatarUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
