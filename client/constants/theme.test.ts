import { TAG_COLORS } from './tagColors';
import { DARK_THEME, HIGHLIGHT_THEME, LIGHT_THEME } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const GROUND_NAMES = ['background', 'surface', 'surfaceRaised', 'sheet', 'input'] as const;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string): number {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
  ['highlight', HIGHLIGHT_THEME],
])('the %s theme', (_name, { colors, zoneColors, isDark }) => {
  const findLowestContrast = (color: string): number =>
    Math.min(...GROUND_NAMES.map((name) => calculateContrast(color, colors[name])));

  it.each(['text', 'textMuted', 'accent', 'success', 'danger'] as const)(
    'gives %s 4.5:1 on every ground',
    (name) => {
      expect(findLowestContrast(colors[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(['accent', 'danger'] as const)('gives onAccent 4.5:1 on %s', (name) => {
    expect(calculateContrast(colors.onAccent, colors[name])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(zoneColors)('gives the zone colour %s 3:1 on every ground', (color) => {
    expect(findLowestContrast(color)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  it.each(TAG_COLORS)('gives the tag colour $name 3:1 on every ground', ({ light, dark }) => {
    expect(findLowestContrast(isDark ? dark : light)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
