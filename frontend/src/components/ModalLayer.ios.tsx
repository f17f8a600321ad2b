import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { ModalLayerProps } from "./ModalLayer";

/**
 * React Native's Modal presents a view controller, which UIKit refuses while another is presented
 * or being dismissed. Window overlays can be stacked, swapped and closed in any order.
 */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  return (
    <FullWindowOverlay>
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        // Stops touches from bubbling to the dialog's React ancestors.
        onStartShouldSetResponder={() => true}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
