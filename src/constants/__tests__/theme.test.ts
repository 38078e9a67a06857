import { ICON_COLORS, THEMES, TONES, type ColorName } from '../theme';

type ColorPair = [foreground: ColorName, background: ColorName];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS: ColorPair[] = [
  ...combineColors(
    ['onSurface', 'onSurfaceVariant', 'link', 'success', 'warning', 'error'],
    ['background', 'surface'],
  ),
  ...Object.values(TONES).flatMap(({ content, container }) =>
    combineColors([content, 'onSurface', 'link'], [container]),
  ),
  ...combineColors(
    ['onPicture', 'onPictureVariant'],
    ['pictureStart', 'pictureEnd', 'pictureBadge'],
  ),
  ...combineColors(['onInverseSurface', 'inverseLink'], ['inverseSurface']),
  ['error', 'surfaceVariant'],
  ['onAccent', 'accent'],
  ['onSurfaceVariant', 'mapBackground'],
];

const GRAPHIC_PAIRS: ColorPair[] = [
  ['trace', 'mapBackground'],
  ['trace', 'traceCasing'],
  ['pictureTrace', 'pictureStart'],
  ['onTabIndicator', 'tabIndicator'],
  ['switchThumb', 'switchTrack'],
  ['switchTrack', 'surface'],
];

describe.each(Object.values(THEMES))('the $scheme theme', ({ colors }) => {
  function listPairsBelow(pairs: ColorPair[], minRatio: number) {
    return pairs.filter(
      ([first, second]) => getContrastRatio(colors[first], colors[second]) < minRatio,
    );
  }

  it('gives text a contrast of at least 4.5', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  it('gives graphics a contrast of at least 3', () => {
    expect(listPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });

  it('gives the glyph of every round icon a contrast of at least 4.5', () => {
    const ratios = Object.values(ICON_COLORS).map((color) =>
      getContrastRatio(colors.onAccent, color),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
