import { LINK_PATH_PREFIXES } from '@convoy/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { serverUrlOf } from '@/data';
import { attempt, Text } from '@/ui';

/** Web addresses alone, less the punctuation of the sentence around them. */
const ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>"'’”.,;:!?)\]])/i;

function open(address: string): void {
  if (LINK_PATH_PREFIXES.some((prefix) => address.startsWith(serverUrlOf(prefix))))
    router.push(address.replace(serverUrlOf('/'), '/'));
  else attempt(Linking.openURL(address));
}

/** Someone's words, exactly as written. An address in them can be tapped, and leads only where it says. */
export function LinkedText({ children }: { children: string }): ReactNode {
  return (
    <Text>
      {children.split(ADDRESS).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} role="link" color="secondary" style={styles.link} onPress={() => open(part)}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
