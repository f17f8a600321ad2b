import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";
import { z } from "zod";
import { palette } from "../../../constants/tokens";
import { readStored } from "../../services/stored";
import { countPoints, type SignaturePadProps } from "./signature";

const strokesSchema = z.array(z.looseObject({ points: z.array(z.unknown()) }));

const BARE_PAD = `
  body, html { height: 100%; }
  .m-signature-pad { height: 100%; margin: 0; border: 0; box-shadow: none; }
  .m-signature-pad--body { border: 0; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({ onDrawing, onSigned }: SignaturePadProps): ReactNode {
  const pad = useRef<SignatureViewRef>(null);
  // Kept out here, since the web view can reload blank when the keyboard opens.
  const strokes = useRef<z.infer<typeof strokesSchema>>([]);
  const readStrokes = (): void => pad.current?.getData();
  return (
    // Native touch events lock the scrolling: the pad's own come later, and not at all on a cancel.
    <View
      style={styles.fill}
      onTouchStart={() => onDrawing(true)}
      onTouchEnd={() => onDrawing(false)}
      onTouchCancel={() => {
        onDrawing(false);
        readStrokes();
      }}
    >
      <SignatureCanvas
        ref={pad}
        webStyle={BARE_PAD}
        penColor={palette.text}
        backgroundColor={palette.card}
        nestedScrollEnabled
        onEnd={readStrokes}
        onGetData={(json) => {
          strokes.current = readStored(strokesSchema, json) ?? [];
          pad.current?.readSignature();
        }}
        onOK={(imageUri) => onSigned({ strokePoints: countPoints(strokes.current), imageUri })}
        onLoadEnd={() => strokes.current.length > 0 && pad.current?.fromData(strokes.current)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
