import type {ColorName} from '@constants/theme/colors';
import {THEMES} from '@constants/theme/themes';

const TONES = ['muted', 'accent', 'moneyIn', 'moneyOut', 'alarm'] as const;

type ColorPair = [foreground: ColorName, background: ColorName];

const TEXT_COLOR_PAIRS: ColorPair[] = [
  ...(['text', 'primary', ...TONES] as const).flatMap((color): ColorPair[] => [
    [color, 'page'],
    [color, 'card'],
  ]),
  ...TONES.map((tone): ColorPair => [tone, `${tone}Tint`]),
  ['text', 'track'],
  ['muted', 'track'],
  ['onPrimary', 'primary'],
  ['white', 'alarmSurface'],
  ['white', 'brandSurface'],
  ['leaf', 'brandSurface'],
  ['lime', 'brandSurface'],
  ['lime', 'brandSelected'],
];

// Relative luminance as WCAG 2 defines it.
function getLuminance(hexColor: string) {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function getContrastRatio(foreground: string, background: string) {
  const ratio =
    (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.values(THEMES))('$scheme theme', ({colors}) => {
  test.each(TEXT_COLOR_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
