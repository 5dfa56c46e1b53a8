// Tailwind, the widgets and the icon script read this file too, so it imports nothing.

const light = {
  page: "#E9ECE7",
  panel: "#F9FAF7",
  card: "#FFFFFF",
  border: "#D5DDD3",
  /** The edge of a field or switch, which has to stand out more than a card's. */
  outline: "#7F8A80",
  ink: "#161B18",
  quiet: "#59625A",
  accent: "#2C5745",
  onAccent: "#FFFFFF",
  tint: "#DDE9E1",
  work: "#8299A1",
  workTint: "#E6F0F2",
  workInk: "#365A66",
  private: "#C4A45D",
  privateTint: "#FBF2DC",
  privateInk: "#755612",
  risk: "#B42318",
  riskTint: "#FCEAE8",
} as const;

export type Palette = Record<keyof typeof light, `#${string}`>;

const dark: Palette = {
  page: "#121614",
  panel: "#1B201D",
  card: "#222925",
  border: "#333C36",
  outline: "#737E76",
  ink: "#F1F4F1",
  quiet: "#A6B0A8",
  accent: "#8FC3AA",
  onAccent: "#10201A",
  tint: "#26382F",
  work: "#8299A1",
  workTint: "#24343A",
  workInk: "#AECBD5",
  private: "#C4A45D",
  privateTint: "#3A3220",
  privateInk: "#E6CB8E",
  risk: "#FF9C92",
  riskTint: "#43221F",
};

export const palettes: Record<"light" | "dark", Palette> = { light, dark };

/** Each weight is a family of its own, because Android can't choose among bundled weights. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

/** Font size and line height. */
export const textSizes = {
  title: [30, 36],
  heading: [24, 30],
  subheading: [20, 26],
  section: [16, 22],
  body: [16, 24],
  row: [15, 21],
  label: [13, 18],
  caption: [12, 17],
} as const;

export const radii = { sm: 8, md: 10, lg: 12, xl: 20, full: 999 } as const;

export const sizes = {
  gutter: 16,
  readingWidth: 720,
  rail: 96,
  sidebar: 216,
  detailPanel: 360,
  /** How far a sheet or dialog moves while it enters. */
  riseDistance: 24,
} as const;

export const motionMs = { enter: 260, exit: 160 } as const;

export const shadows = {
  card: { boxShadow: "0 4px 10px rgba(22, 27, 24, 0.05)" },
  raised: { boxShadow: "0 8px 20px rgba(10, 14, 12, 0.24)" },
} as const;
