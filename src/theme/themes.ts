export const THEME_MODES = ["dark", "light", "system"] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

type Gradient = readonly [string, string];

/** The colors of a flat die. */
export interface DiePaint {
  fill: string;
  stroke: string;
  text: string;
}

/** The colors of a 3D die. */
export interface SolidPaint {
  body: string;
  edge: string;
  numeral: string;
}

export type DieTone = "neutral" | "dropped" | "max" | "one" | "hope" | "fear";

const SHARED_COLORS = {
  onAccent: "#1A1405",
  onRoll: "#FFFFFF",
  brand: "#E8384F",
  rollGlow: "#D92B4540",
  rollHighlight: "#FFFFFF55",
  thumb: "#F6F3EA",
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  inset: "#0B0E1B",
  card: "#121627",
  control: "#1C2238",
  selected: "#2B2A2D",
  track: "#2C3454",
  border: "#FFFFFF14",
  accentBorder: "#E6C37573",
  accentGlow: "#E6C37533",
  scrim: "#03040AB8",
  shadow: "#000000",
  text: "#F6F3EA",
  secondaryText: "#A9AEC6",
  inactiveText: "#7D84A3",
  accent: "#E6C375",
  max: "#4BE39A",
  one: "#FFE44D",
  hope: "#E6C375",
  fear: "#A78BFF",
  error: "#FF8A96",
  player: "#7DB4FF",
};

export type ColorName = keyof typeof DARK_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  gradients: Record<"background" | "accent" | "roll", Gradient>;
  dice: Record<DieTone, DiePaint>;
  solids: Record<"neutral" | "dropped" | "hope" | "fear", SolidPaint>;
}

const SHARED_GRADIENTS = {
  accent: ["#F0D48F", "#D9B25C"],
  roll: ["#D92B45", "#B01A33"],
} as const;

const SHARED_SOLIDS = {
  neutral: { body: "#C01F32", edge: "#E6C375", numeral: "#FFF0C8" },
  hope: { body: "#E2AE3E", edge: "#FFF0C8", numeral: "#2A1D02" },
  fear: { body: "#5F3DCB", edge: "#E6C375", numeral: "#F6F0FF" },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  gradients: { ...SHARED_GRADIENTS, background: ["#12152B", "#080A14"] },
  dice: {
    neutral: { fill: "#1C2238", stroke: "#8E96C0", text: "#F6F3EA" },
    dropped: { fill: "#10131F", stroke: "#4A5073", text: "#9096B4" },
    max: { fill: "#0F3326", stroke: "#4BE39A", text: "#B9FFDB" },
    one: { fill: "#38310B", stroke: "#FFE44D", text: "#FFF4B0" },
    hope: { fill: "#3A2E14", stroke: "#E6C375", text: "#FCEABF" },
    fear: { fill: "#251B4A", stroke: "#A78BFF", text: "#DDD2FF" },
  },
  solids: { ...SHARED_SOLIDS, dropped: { body: "#363A4D", edge: "#5A6086", numeral: "#B4B9D2" } },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    inset: "#F1EADA",
    card: "#FFFDF8",
    control: "#EFE7D4",
    selected: "#FAEBC2",
    track: "#D5CAB0",
    border: "#3A2E141F",
    accentBorder: "#9A721899",
    accentGlow: "#C9992E40",
    scrim: "#2A22128C",
    shadow: "#4A3A18",
    thumb: "#FFFFFF",
    text: "#1F1B2D",
    secondaryText: "#5A5566",
    inactiveText: "#6A6574",
    accent: "#7C590A",
    max: "#0A6E3D",
    one: "#8F5300",
    hope: "#7C590A",
    fear: "#5B3BC4",
    error: "#B01A33",
    player: "#1C5CB4",
  },
  gradients: { ...SHARED_GRADIENTS, background: ["#FCF8EE", "#F5EEDD"] },
  dice: {
    neutral: { fill: "#FFFDF8", stroke: "#6A6574", text: "#1F1B2D" },
    dropped: { fill: "#F1EADA", stroke: "#B9B09C", text: "#6A6574" },
    max: { fill: "#D5F5E2", stroke: "#12A15A", text: "#07542E" },
    one: { fill: "#FFF1AE", stroke: "#D99A00", text: "#6E4000" },
    hope: { fill: "#FAEBC2", stroke: "#B5861C", text: "#5C4106" },
    fear: { fill: "#E9E1FF", stroke: "#7353DB", text: "#43269E" },
  },
  solids: { ...SHARED_SOLIDS, dropped: { body: "#C4BFB6", edge: "#8F8A82", numeral: "#3F3B47" } },
};
