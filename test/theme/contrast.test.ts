import { DARK_THEME, LIGHT_THEME } from "../../src/theme/themes";

const TEXT_COLORS = [
  "text",
  "secondaryText",
  "accent",
  "max",
  "one",
  "hope",
  "fear",
  "error",
  "player",
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColor, backgroundColors) {
  const ratios = backgroundColors.map(
    (background) => (getLuminance(textColor) + 0.05) / (getLuminance(background) + 0.05),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each([
  ["dark", DARK_THEME],
  ["light", LIGHT_THEME],
])("in the %s theme", (_, { colors, gradients, dice }) => {
  const flatBackgrounds = [...gradients.background, colors.inset, colors.card];

  test.each([
    ...TEXT_COLORS.map((name) => [
      name,
      colors[name],
      [...flatBackgrounds, colors.control, colors.selected],
    ]),
    ["inactiveText", colors.inactiveText, flatBackgrounds],
    ["onAccent", colors.onAccent, gradients.accent],
    ["onRoll", colors.onRoll, gradients.roll],
    ...Object.entries(dice).map(([tone, { text, fill }]) => [
      `the numeral of a ${tone} die`,
      text,
      [fill],
    ]),
  ])("%s reaches 4.5:1 on its backgrounds", (_name, textColor, backgroundColors) => {
    expect(getLowestContrast(textColor, backgroundColors)).toBeGreaterThanOrEqual(4.5);
  });
});
