import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface SheetLayerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Puts a sheet above the whole app. */
export function SheetLayer({ title, onClose, children }: SheetLayerProps): ReactNode {
  return (
    <Modal
      transparent
      aria-label={title}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
    </Modal>
  );
}
