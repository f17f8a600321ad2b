/** Handtrail's colours, which the app's tokens and the server's pages, mails and PDFs share. */
export const palette = {
  teal: "#0F766E",
  tealDark: "#0B5C56",
  tealLight: "#14B8A6",
  tealWash: "#CCFBF1",
  /** For marks only: as text it falls below 4.5:1. */
  orange: "#F97316",
  orangeText: "#C2410C",
  orangeWash: "#FFF7ED",
  page: "#F8FAFC",
  card: "#FFFFFF",
  muted: "#F1F5F9",
  rule: "#E2E8F0",
  night: "#0F172A",
  scrim: "rgba(15, 23, 42, 0.55)",
  sheen: "rgba(255, 255, 255, 0.08)",
  text: "#1E293B",
  secondary: "#475569",
  /** On white or the page only. */
  hint: "#64748B",
} as const;

/** Text on its wash. */
export const tones = {
  brand: { text: palette.tealDark, wash: palette.tealWash },
  accent: { text: palette.orangeText, wash: palette.orangeWash },
  good: { text: "#047857", wash: "#DCFCE7" },
  warning: { text: "#92400E", wash: "#FEF3C7" },
  bad: { text: "#B91C1C", wash: "#FEE2E2" },
  info: { text: "#1D4ED8", wash: "#DBEAFE" },
  neutral: { text: palette.secondary, wash: palette.rule },
} as const;
export type Tone = keyof typeof tones;

/** The mark, for a dark teal ground: a parcel above its trail of hand-overs. */
export const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" aria-hidden="true">
<g fill="none" stroke="${palette.card}" stroke-width="3.5" stroke-linejoin="round" stroke-linecap="round">
<path d="M32 4 50 13.5v19L32 42 14 32.5v-19z"/><path d="M14 13.5 32 23l18-9.5M32 23v19M23 8.75l18 9.5v6"/></g>
<path d="M15 54h34" stroke="${palette.tealLight}" stroke-width="3"/>
<g fill="${palette.tealLight}"><circle cx="15" cy="54" r="4"/><circle cx="31.5" cy="54" r="4"/></g>
<circle cx="48" cy="54" r="5.5" fill="${palette.orange}"/></svg>`;
