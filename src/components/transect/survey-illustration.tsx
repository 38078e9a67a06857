import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS, type IllustrationColors } from '@/constants/illustration';
import { useTheme } from '@/hooks/use-theme';

const MAX_HEIGHT = 240;
const MIN_HEIGHT = 96;
/** The bars, text and buttons that share the screen with the picture. */
const RESERVED_HEIGHT = 510;

interface PartProps {
  colors: IllustrationColors;
}

/** A yellow-bellied toad on a stone in a pond, beside a trace that leads to a map pin. */
export function SurveyIllustration(): ReactElement {
  const colors = ILLUSTRATION_COLORS[useTheme().scheme];
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.max(MIN_HEIGHT, Math.min(MAX_HEIGHT, freeHeight));
  return (
    <View aria-hidden style={{ height, aspectRatio: 4 / 3, maxWidth: '100%' }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 240">
        <Defs>
          <ClipPath id="scene">
            <Path d="M20 140C20 62 80 8 160 8s140 54 140 132v62c0 17-13 30-30 30H50c-17 0-30-13-30-30z" />
          </ClipPath>
        </Defs>
        <G fill="none" strokeLinecap="round">
          <Landscape colors={colors} />
          <Path
            d="M222 114c-8-10-13-16-13-23a13 13 0 0 1 26 0c0 7-5 13-13 23z"
            fill={colors.trace}
          />
          <Circle cx={222} cy={91} r={5} fill={colors.cloud} />
          <Path
            d="M58 212c0-12 18-19 44-19s42 7 42 19c0 5-20 7-43 7s-43-2-43-7z"
            fill={colors.stoneShade}
          />
          <Ellipse cx={101} cy={203} rx={40} ry={10} fill={colors.stone} />
          <Toad colors={colors} />
        </G>
      </Svg>
    </View>
  );
}

function Landscape({ colors }: PartProps): ReactElement {
  return (
    <G clipPath="url(#scene)">
      <Rect width={320} height={240} fill={colors.sky} />
      <Circle cx={112} cy={68} r={32} fill={colors.sun} opacity={0.2} />
      <Circle cx={112} cy={68} r={21} fill={colors.sun} />
      <Path
        d="M172 48a9 9 0 0 1 14-8a13 13 0 0 1 25 2a7 7 0 1 1 2 14h-36a5 5 0 0 1-5-8zM62 86a6 6 0 0 1 5-9a11 11 0 0 1 21-2a6 6 0 0 1 11 4a4 4 0 0 1 0 7z"
        fill={colors.cloud}
      />
      <Path
        d="M0 124c30-22 52-32 78-22s40 4 66-12s46-18 72-4s60 6 104 18v136H0z"
        fill={colors.farHill}
      />
      <Path d="M0 140c50-22 90-14 130-12s66-26 110-20s56 14 80 22v110H0z" fill={colors.nearHill} />
      <Path
        d="M50 132l7-14h-4l8-18l8 18h-4l7 14zM72 130l5-10h-3l6-14l6 14h-3l5 10zM258 120l7-14h-4l8-19l8 19h-4l7 14zM279 126l5-10h-3l6-14l6 14h-3l5 10z"
        fill={colors.tree}
      />
      <Path d="M0 160c60-18 110-8 160-4s110-14 160-4v88H0z" fill={colors.meadow} />
      <Path
        d="M204 240c26-16 44-32 26-48c-14-13-56-18-54-38c2-18 48-20 43-46.5l6-.3c12 32-31 35-31 45.8c0 13 44 14 64 33c18 18 10 38-2 54z"
        fill={colors.path}
      />
      <Path
        d="M230 240c20-17 30-35 14-51c-17-16-60-18-59-36c1-14 44-17 37-38"
        stroke={colors.trace}
        strokeWidth={3}
        strokeDasharray="5 7"
      />
      <Path d="M0 192c30-14 90-16 134-8c36 7 58 20 50 34c-4 8-16 16-30 22H0z" fill={colors.water} />
      <Path
        d="M146 205h18M152 213h12M40 222h16M124 225h20"
        stroke={colors.ripple}
        strokeWidth={2}
      />
      <Path
        d="M38 206c0-24-2-44-5-62M47 206c0-18 2-34 5-48M41 206c-2-14-8-26-18-34M44 206c3-12 8-20 16-26M276 206l-4-10M280 206v-14M284 206l4-10M200 200l-3-7M204 200l2-9"
        stroke={colors.reed}
        strokeWidth={2.2}
      />
      <Path d="M33 146l2.2 15M52 158l-2.4 13" stroke={colors.reedHead} strokeWidth={6.5} />
    </G>
  );
}

function Toad({ colors }: PartProps): ReactElement {
  return (
    <G transform="translate(101 204)">
      <Path
        d="M-20-24c-12-8-22-2-18 10c1 4 4 7 7 9l-8 2c-2 1-2 3 1 3h24zM20-24c12-8 22-2 18 10c-1 4-4 7-7 9l8 2c2 1 2 3-1 3h-24z"
        fill={colors.toadShade}
      />
      <Path
        d="M0-52c16 0 27 8 27 20c0 20-9 32-27 32s-27-12-27-32c0-12 11-20 27-20z"
        fill={colors.toad}
      />
      <Path d="M-21-35q21 11 42 0c-1 20-7 34-21 34s-20-14-21-34z" fill={colors.toadBelly} />
      <Path
        d="M-13-25l2 3M-3-24q4-1 5 3M11-25v.1M-8-15q2-2 5-1M6-16q4 0 4-3M-7-8v.1M1-10l3 3"
        stroke={colors.toadShade}
        strokeWidth={3.6}
      />
      <Path d="M-22-22c-1 9 3 15 6 22M22-22c1 9-3 15-6 22" stroke={colors.toad} strokeWidth={7} />
      <Path
        d="M-16 0l-6 3M-16 0v5M-16 0l6 3M16 0l6 3M16 0v5M16 0l-6 3"
        stroke={colors.toad}
        strokeWidth={3}
      />
      <Path d="M-22-36q22 12 44 0M-3-41v.1M3-41v.1" stroke={colors.ink} strokeWidth={1.6} />
      <Circle cx={-13} cy={-51} r={9.5} fill={colors.toad} />
      <Circle cx={13} cy={-51} r={9.5} fill={colors.toad} />
      <Circle cx={-13} cy={-51} r={6.5} fill={colors.toadBelly} />
      <Circle cx={13} cy={-51} r={6.5} fill={colors.toadBelly} />
      <Path
        d="M-13-46.5c-7-5-3-10 0-7c3-3 7 2 0 7zM13-46.5c-7-5-3-10 0-7c3-3 7 2 0 7z"
        fill={colors.ink}
      />
    </G>
  );
}
