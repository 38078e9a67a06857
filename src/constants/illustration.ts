/** The palette of the drawn pictures: a morning in the light theme, a night in the dark one. */
const DAY_COLORS = {
  sky: '#F5E8C8',
  sun: '#F0B95A',
  cloud: '#FFFDF7',
  farHill: '#D5D9AE',
  nearHill: '#B4C687',
  meadow: '#93B066',
  tree: '#6C8F4C',
  reed: '#3F5F2A',
  reedHead: '#7A4A1E',
  water: '#8CC5BE',
  ripple: '#D8EEE8',
  path: '#F7EBCB',
  trace: '#C2560C',
  stone: '#CDBB9B',
  stoneShade: '#B3A07E',
  toad: '#6F6A3C',
  toadShade: '#57532D',
  toadBelly: '#F5B62E',
  ink: '#2F2417',
};

export type IllustrationColors = typeof DAY_COLORS;

const NIGHT_COLORS: IllustrationColors = {
  ...DAY_COLORS,
  sky: '#262A33',
  sun: '#F3E8D2',
  cloud: '#3A404B',
  farHill: '#2F3B2E',
  nearHill: '#364828',
  meadow: '#435A2E',
  tree: '#212F18',
  reed: '#86A65C',
  reedHead: '#B07A40',
  water: '#36625F',
  ripple: '#7DBDB5',
  path: '#6A6544',
  trace: '#F2A541',
  stone: '#77694F',
  stoneShade: '#5C503B',
  toad: '#918A50',
  toadShade: '#6F6A3C',
};

export const ILLUSTRATION_COLORS = { light: DAY_COLORS, dark: NIGHT_COLORS };
