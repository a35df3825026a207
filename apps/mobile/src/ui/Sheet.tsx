import { t } from '@convoy/words';
import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Action, IconButton } from './Button';
import { HAIRLINE, layout, RADIUS, SPACE } from './layout';
import { Row } from './Row';
import { SheetLayer } from './SheetLayer';
import { TapShield } from './TapShield';
import { AtTheWheel, Text } from './Text';
import { useColors } from './theme';
import { ToastHost } from './toast';

/** What must not be missed behind an open sheet. */
export const SheetBanner = createContext<ReactNode>(null);

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** `padded` and `rows` scroll and fit their content; `list` is tall and leaves scrolling to its children. */
  body?: 'padded' | 'rows' | 'list';
  /** For a sheet that shows the same itself. */
  hasNoBanner?: boolean;
  children: ReactNode;
}

/** A modal panel from the bottom edge. */
export function Sheet({
  title,
  isOpen,
  onClose,
  body = 'padded',
  hasNoBanner,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const banner = use(SheetBanner);
  if (!isOpen) return null;
  const surface = {
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };
  return (
    <SheetLayer {...{ title, onClose }}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[layout.column, styles.banner, { marginTop: insets.top }]}>
          {!hasNoBanner && banner}
        </View>
        <View style={[layout.column, styles.sheet, body === 'list' && layout.fill, surface]}>
          <View style={styles.header}>
            <Text role="heading" variant="headlineSmall" numberOfLines={2} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('Close')} onPress={onClose} />
          </View>
          <AtTheWheel value={false}>
            {body === 'list' ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={body === 'padded' ? styles.padded : styles.rows}
              >
                {children}
              </ScrollView>
            )}
          </AtTheWheel>
        </View>
      </KeyboardAvoidingView>
      {/* A sheet covers the app's own toast. */}
      <ToastHost isInSheet />
      <TapShield />
    </SheetLayer>
  );
}

export interface MenuAction extends Action {
  isDestructive?: boolean;
}

/** A menu; falsy entries are left out, and choosing one closes it. */
export function ActionSheet({
  actions,
  ...sheet
}: Omit<SheetProps, 'children' | 'body'> & {
  actions: (MenuAction | false | null | undefined)[];
}): ReactNode {
  return (
    <Sheet body="rows" {...sheet}>
      {actions.map(
        (action) =>
          action && (
            <Row
              key={action.label}
              title={action.label}
              icon={action.icon}
              color={action.isDestructive ? 'error' : undefined}
              trailing={null}
              onPress={() => {
                sheet.onClose();
                action.onPress();
              }}
            />
          ),
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  banner: { padding: SPACE.xs, pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
    borderTopWidth: HAIRLINE,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: SPACE.l },
  padded: { gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
  rows: { paddingBottom: SPACE.s },
});
