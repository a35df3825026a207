import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { LastSeen, Pull, type ShownQuery } from './freshness';
import { HAIRLINE, layout, SPACE } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

interface Props {
  /** With no title there is no header. */
  title?: string;
  /** A tab has a larger title and no Back. */
  isTab?: boolean;
  /** Replaces what Back does; null hides it. */
  onBack?: (() => void) | null;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** `scroll` pads and spaces its children; `list` leaves scrolling to them; `full` also drops the width limit. */
  body?: 'scroll' | 'list' | 'full';
  /** What a scrolling body mainly shows from the server. With it, the screen can be pulled to refresh. */
  query?: ShownQuery;
  /** Stays in view under the content and above the keyboard: the place for the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  isTab,
  onBack = isTab ? null : goBack,
  actions,
  body = 'scroll',
  query,
  footer,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const edges: Edge[] = isTab ? ['top', 'left', 'right'] : ['top', 'left', 'right', 'bottom'];
  return (
    <SafeAreaView edges={edges} style={[layout.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {title !== undefined && (
          <View style={[layout.column, styles.header, !onBack && styles.headerWithoutBack]}>
            {onBack && <IconButton icon="arrow-left" label={t('Back')} onPress={onBack} />}
            <Text
              role="heading"
              variant={isTab ? 'headlineLarge' : 'headlineSmall'}
              numberOfLines={1}
              style={layout.fill}
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
        {query && <LastSeen query={query} />}
        {body === 'scroll' ? (
          <ScrollView
            // A page may hold no control by which a keyboard could scroll it.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.column, styles.content]}
            refreshControl={query && <Pull />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[layout.fill, body === 'list' && layout.column]}>{children}</View>
        )}
        {footer && (
          <View style={[layout.column, styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.xs },
  headerWithoutBack: { paddingLeft: SPACE.l },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.s },
  footer: { gap: SPACE.s, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, borderTopWidth: HAIRLINE },
});
