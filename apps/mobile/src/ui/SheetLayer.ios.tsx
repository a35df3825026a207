import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsSystemSheetOpen } from '@/platform/system-sheet';
import type { SheetLayerProps } from './SheetLayer';

/**
 * Not a `Modal`: on iOS, closing one dismisses whatever was presented on top of it instead, such as another sheet or
 * the share sheet, and it stays behind, invisible, taking every touch.
 */
export function SheetLayer({ onClose, children }: SheetLayerProps): ReactNode {
  const isHidden = useIsSystemSheetOpen();
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
