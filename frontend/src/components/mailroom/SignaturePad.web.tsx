import { type ReactNode, useEffect, useRef } from "react";
import Pad from "signature_pad";
import { palette } from "../../../constants/tokens";
import { useLatest } from "../../hooks/useLatest";
import { countPoints, type SignaturePadProps } from "./signature";

export function SignaturePad({ onSigned }: SignaturePadProps): ReactNode {
  const surface = useRef<HTMLCanvasElement>(null);
  const report = useLatest(onSigned);

  useEffect(() => {
    const canvas = surface.current;
    if (!canvas) return;
    const pad = new Pad(canvas, {
      penColor: palette.text,
      backgroundColor: palette.card,
      throttle: 0,
    });
    pad.addEventListener("endStroke", () =>
      report.current({ strokePoints: countPoints(pad.toData()), imageUri: pad.toDataURL() }),
    );
    // Resizing a canvas wipes it, so the strokes are drawn again.
    const sizing = new ResizeObserver(() => {
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext("2d")?.scale(devicePixelRatio, devicePixelRatio);
      pad.redraw();
    });
    sizing.observe(canvas);
    return () => {
      sizing.disconnect();
      pad.off();
    };
  }, [report]);

  return <canvas ref={surface} style={{ width: "100%", height: "100%" }} />;
}
