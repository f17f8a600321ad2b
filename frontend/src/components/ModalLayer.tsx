import type { ReactNode } from "react";
import { Modal } from "react-native";

export interface ModalLayerProps {
  label: string;
  /** Called on Android's back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** A transparent, full-window layer above the navigator. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
