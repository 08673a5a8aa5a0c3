export const lightColors = {
  background: "#F7F4EC",
  sheet: "#F7F4EC",
  card: "#FFFFFF",
  tile: "#EFEBE0",
  selectedSegment: "#FFFFFF",
  border: "#E7E2D5",
  handle: "#CFCDC4",
  scrim: "#0E141180",
  text: "#18211B",
  mutedText: "#5F685F",
  primary: "#1B6B47",
  onPrimary: "#FFFFFF",
  primaryTint: "#DFEEE2",
  accent: "#F0B040",
  onAccent: "#18211B",
  accentTint: "#FCEFD2",
  warningText: "#8A5A00",
  danger: "#BE352D",
  onDanger: "#FFFFFF",
  // Apple requires a black or a white button for its sign-in.
  monochrome: "#000000",
  onMonochrome: "#FFFFFF",
  onStoreColor: "#FFFFFF",
  toast: "#1D2721",
  toastText: "#F2F1EA",
  toastAction: "#7FE0B0",
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  background: "#0E1411",
  sheet: "#121915",
  card: "#1A231D",
  tile: "#253028",
  selectedSegment: "#3B4A40",
  border: "#2A362E",
  handle: "#3B4A40",
  scrim: "#000000A6",
  text: "#F2F1EA",
  mutedText: "#9FACA2",
  primary: "#4CCB8E",
  onPrimary: "#06140D",
  primaryTint: "#17362A",
  accent: "#F3C260",
  onAccent: "#18211B",
  accentTint: "#3A3016",
  warningText: "#F3C260",
  danger: "#FF8177",
  onDanger: "#06140D",
  monochrome: "#FFFFFF",
  onMonochrome: "#000000",
  onStoreColor: "#FFFFFF",
  toast: "#35443A",
  toastText: "#F2F1EA",
  toastAction: "#7FE0B0",
};

/** Indexed by a store's `colorIndex`. */
export const STORE_COLORS = [
  { label: "Green", hex: "#2E9457" },
  { label: "Orange", hex: "#D66E12" },
  { label: "Blue", hex: "#2F7FE0" },
  { label: "Red", hex: "#DC4840" },
  { label: "Purple", hex: "#8E5BD9" },
  { label: "Teal", hex: "#12969B" },
  { label: "Gold", hex: "#B08609" },
  { label: "Pink", hex: "#D9529B" },
  { label: "Indigo", hex: "#6069E0" },
  { label: "Olive", hex: "#75931C" },
  { label: "Brown", hex: "#A2704A" },
  { label: "Slate", hex: "#6C8194" },
];

const NO_STORE_COLOR = "#7F8880";
const TINT_ALPHA_HEX = "29";

/** An undefined `colorIndex` gives the colour of "No store". */
export function getStoreColor(colorIndex: number | undefined): string {
  if (colorIndex === undefined) return NO_STORE_COLOR;
  return STORE_COLORS[colorIndex]?.hex ?? NO_STORE_COLOR;
}

export function getStoreTint(colorIndex: number | undefined): string {
  return getStoreColor(colorIndex) + TINT_ALPHA_HEX;
}

/** Indexes into STORE_COLORS: green, purple, orange, blue, pink, teal. */
const AVATAR_COLOR_INDEXES = [0, 4, 1, 2, 7, 5];
const AVATAR_ALPHA_HEX = "3D";

export function getAvatarTint(tintIndex: number): string {
  const colorIndex =
    AVATAR_COLOR_INDEXES[tintIndex % AVATAR_COLOR_INDEXES.length];
  return getStoreColor(colorIndex) + AVATAR_ALPHA_HEX;
}

export const NUTRI_SCORE_COLORS = {
  a: { background: "#00803D", letter: "#FFFFFF" },
  b: { background: "#87BD25", letter: "#18211B" },
  c: { background: "#FFCC00", letter: "#18211B" },
  d: { background: "#EF7D00", letter: "#18211B" },
  e: { background: "#DC2F0F", letter: "#FFFFFF" },
};

export const NUTRIENT_LEVEL_COLORS = {
  low: "#2E9457",
  moderate: "#E0A010",
  high: "#DC4840",
};

/** Drawn over the camera's picture, in both themes. */
export const VIEWFINDER_COLORS = { frame: "#FFFFFF", mask: "#000000A6" };

export const fontFamilies = {
  regular: "Figtree_400Regular",
  medium: "Figtree_500Medium",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
  extrabold: "Figtree_800ExtraBold",
};

export const typography = {
  title: { fontFamily: fontFamilies.extrabold, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 18 },
};

export const MAX_FONT_SCALE = 2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 12, card: 16, sheet: 28, round: 999 };

export const sizes = { touchTarget: 44, button: 52, row: 56, tile: 38 };

export const MOTION_DURATION_MS = 200;
