import { palette, tones } from "@handtrail/domain";
import type { TextStyle } from "react-native";

export { palette, tones };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { sm: 6, md: 10, lg: 16, xl: 24, xxl: 32, pill: 999 } as const;

export const lift = {
  card: "0 4px 8px rgba(0, 0, 0, 0.08)",
  raised: "0 6px 12px rgba(0, 0, 0, 0.12)",
} as const;

/** The least size of anything that is tapped: by a thumb, and by a gloved one on the dock. */
export const target = { thumb: 48, glove: 56 } as const;

/** How wide a phone screen's content grows on a tablet or in a desktop browser. */
export const column = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;

const face = (
  fontSize: number,
  fontWeight: TextStyle["fontWeight"],
  color: string = palette.text,
): TextStyle => ({ fontSize, fontWeight, color });

export const font = {
  display: face(32, "900"),
  title: face(24, "800"),
  figure: face(20, "800"),
  heading: face(17, "800"),
  strong: face(15, "700"),
  body: face(15, "400"),
  label: face(13, "600", palette.secondary),
  link: face(13, "700", palette.orangeText),
  line: face(13, "400", palette.secondary),
  tag: face(12, "700", palette.secondary),
  fact: face(12, "400", palette.secondary),
};
