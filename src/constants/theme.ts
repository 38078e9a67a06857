import type { TextStyle } from 'react-native';

const SHARED_COLORS = {
  accent: '#E39A3B',
  onAccent: '#2A1B09',
  tabIndicator: '#3D2712',
  onTabIndicator: '#EDB566',
  switchTrack: '#5F7E42',
  switchThumb: '#FFFFFF',
  scrim: '#000000',
  /** The dark green card behind a route picture, and what is drawn on it. */
  pictureStart: '#3D4A2B',
  pictureEnd: '#1F2415',
  pictureBadge: '#525C43',
  pictureTrace: '#F2A541',
  onPicture: '#FFFDF7',
  onPictureVariant: '#E4D9C3',
  markerOutline: '#FFFFFF',
  position: '#2F7DE1',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FAF6EC',
  surface: '#FFFDF7',
  surfaceVariant: '#F0E7D3',
  outline: '#E4D9C3',
  onSurface: '#2F2417',
  onSurfaceVariant: '#62513A',
  inverseSurface: '#2F2417',
  onInverseSurface: '#FAF6EC',
  inverseLink: '#EDB566',
  link: '#85500F',
  success: '#3F5F2A',
  successContainer: '#E9F0DC',
  warning: '#7A5200',
  warningContainer: '#F8E8C2',
  error: '#A2331F',
  errorContainer: '#F8E2DA',
  mapBackground: '#E4E2DC',
  mapGridLine: '#D0CDC5',
  trace: '#C2560C',
  traceCasing: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#13100A',
  surface: '#221C12',
  surfaceVariant: '#2F271A',
  outline: '#3A3020',
  onSurface: '#F3E8D2',
  onSurfaceVariant: '#C2B08E',
  // Dark too: a bright toast would spoil night vision.
  inverseSurface: '#463A26',
  onInverseSurface: '#F3E8D2',
  inverseLink: '#EDB566',
  link: '#EDB566',
  success: '#A5C27C',
  successContainer: '#25301A',
  warning: '#EBC15F',
  warningContainer: '#392E12',
  error: '#F08C77',
  errorContainer: '#3B1F18',
  mapBackground: '#2A2A28',
  mapGridLine: '#393936',
  trace: '#F2A541',
  traceCasing: '#13100A',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

/** Backgrounds of round icons, the same in both themes. The glyph on them is `onAccent`. */
export const ICON_COLORS = {
  green: '#9CBF6B',
  yellow: '#F0C245',
  brown: '#C9A27A',
  teal: '#7DBDB5',
  rose: '#D98C8C',
  grey: '#BDB8AC',
};

export type IconColorName = keyof typeof ICON_COLORS;

/** The text and background colours of badges and notices. */
export const TONES = {
  info: { content: 'onSurfaceVariant', container: 'surfaceVariant' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { field: 14, card: 18, sheet: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  control: 56,
  rowIcon: 40,
  icon: 22,
  smallIcon: 16,
} as const;

export const OPACITIES = { pressed: 0.65, disabled: 0.45, scrim: 0.6 } as const;

/** For `boxShadow`, on whatever floats above a map or a list. */
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';

/**
 * Above this font scale, layouts drop to one column. Text that is fixed over the content, such as a
 * title bar or the map's panels, stops growing here so that the content stays visible.
 */
export const LARGE_FONT_SCALE = 1.3;

export const TRANSITION_DURATION_MS = 220;

export const FONTS = {
  slabBold: 'RobotoSlab_700Bold',
  slabExtraBold: 'RobotoSlab_800ExtraBold',
  mono: 'JetBrainsMono_700Bold',
} as const;

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONTS.slabExtraBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONTS.slabExtraBold, fontSize: 27, lineHeight: 34 },
  heading: { fontFamily: FONTS.slabBold, fontSize: 20, lineHeight: 26 },
  body: { fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  subhead: { fontSize: 15, lineHeight: 21 },
  subheadStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  figureLarge: { fontFamily: FONTS.mono, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: FONTS.mono, fontSize: 20, lineHeight: 27 },
  figureMedium: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 21 },
  figureSmall: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
