import { CameraView, useCameraPermissions } from 'expo-camera';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { EmptyState, RADIUS } from '@/ui';

export const CAN_SCAN: boolean = true;

/** Calls `onScan` for every frame that holds a code, until it is unmounted. */
export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  if (!permission) return null;
  if (!permission.granted) {
    const action = { label: 'Open Settings', onPress: () => void Linking.openSettings() };
    return (
      <EmptyState
        icon="camera-off"
        title="The camera is off"
        message="Allow it to scan a code."
        actions={[action]}
      />
    );
  }
  return (
    <CameraView
      style={styles.viewfinder}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: RADIUS, overflow: 'hidden' },
});
