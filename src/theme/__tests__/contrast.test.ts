import { THEMES } from '../themes';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair) {
  const luminances = pair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones, types, accentGradient }) {
  const allTones = [...Object.values(tones), ...Object.values(types)];
  const surfaces = [colors.page, colors.section, colors.inset, tones.accent.tint];
  const gradientColors = [
    ...accentGradient,
    ...Object.values(types).flatMap(tone => tone.gradient),
  ];
  return [
    ...surfaces.flatMap(surface =>
      [colors.text, colors.textSecondary, tones.accent.strong].map(text => [text, surface]),
    ),
    ...allTones.flatMap(({ strong, tint }) => [
      [strong, tint],
      [strong, colors.section],
      [colors.text, tint],
    ]),
    ...gradientColors.map(color => [colors.onHero, color]),
    [colors.onAccentFill, colors.accentFill],
    [colors.onToast, colors.toast],
  ];
}

test.each(Object.entries(THEMES))(
  'text in the %s theme has a contrast of at least 4.5',
  (_name, theme) => {
    expect(listTextPairs(theme).filter(pair => getContrast(pair) < MIN_CONTRAST)).toEqual([]);
  },
);
