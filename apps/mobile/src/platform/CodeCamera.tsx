import { CameraView, useCameraPermissions } from 'expo-camera';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export const CAN_SCAN: boolean = true;

interface Props {
  onScan: (text: string) => void;
  whenRefused: ReactNode;
  style: ViewStyle;
}

export function CodeCamera({ onScan, whenRefused, style }: Props): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  if (!permission) return null;
  if (!permission.granted) return whenRefused;
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
