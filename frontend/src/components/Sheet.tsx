import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { column, corner, font, palette, space } from "../../constants/tokens";
import { useAndroidBackButton } from "../hooks/useAndroidBackButton";
import { useKeyboardOverlap } from "../hooks/useKeyboard";
import { IconButton } from "./Button";

const HEIGHTS = ["92%"];

function Scrim(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.scrim]}
      accessibilityLabel="Dismiss"
    />
  );
}

function Grip(): ReactNode {
  return (
    <View style={styles.top}>
      <View style={styles.grip} />
    </View>
  );
}

interface SheetDialogProps {
  title: string;
  onOpened?(): void;
  onClose(): void;
  children: ReactNode;
}

/** Rises over a screen while it is rendered. Put it after that screen, not inside it. */
export function Sheet({ title, onOpened, onClose, children }: SheetDialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { overlap, onLayout } = useKeyboardOverlap();
  // The library bounds the content only after its first layout, in which a list would render every row.
  const maxHeight = useWindowDimensions().height;
  useAndroidBackButton(onClose);

  return (
    <View onLayout={onLayout} style={styles.container}>
      <BottomSheet
        snapPoints={HEIGHTS}
        topInset={top}
        enableDynamicSizing={false}
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backdropComponent={Scrim}
        backgroundComponent={null}
        handleComponent={Grip}
        onChange={(index) => index === 0 && onOpened?.()}
        onClose={onClose}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { maxHeight, paddingBottom: Math.max(overlap, bottom) }]}
        >
          <View style={styles.heading}>
            <Text role="heading" aria-level={2} style={[font.heading, styles.title]}>
              {title}
            </Text>
            <IconButton icon="close-outline" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFillObject, pointerEvents: "box-none" },
  scrim: { backgroundColor: palette.scrim },
  top: {
    ...column,
    alignItems: "center",
    paddingTop: space.md,
    // Overlaps the body, which would otherwise leave a hairline gap at a fractional position.
    paddingBottom: 1,
    marginBottom: -1,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: palette.page,
  },
  grip: { width: 36, height: 4, borderRadius: corner.pill, backgroundColor: palette.hint },
  sheet: { ...column, flex: 1, backgroundColor: palette.page },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
});
