import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  getSpeciesIconName,
  SILHOUETTE_FRACTION,
  SILHOUETTE_SIZE,
  SPECIES_ICONS,
} from '@/constants/species-icons';
import { SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface SpeciesGlyphProps {
  speciesId: string;
  /** The centre, in the coordinates of the enclosing `Svg`. */
  x: number;
  y: number;
  size: number;
  outlineWidth?: number;
}

/** The species icon as SVG elements, for a map or a route picture. */
export function SpeciesGlyph({
  speciesId,
  x,
  y,
  size,
  outlineWidth = 0,
}: SpeciesGlyphProps): ReactNode {
  const { colors } = useTheme();
  const { path, color } = SPECIES_ICONS[getSpeciesIconName(speciesId)];
  const silhouetteSize = size * SILHOUETTE_FRACTION;
  const origin = `${x - silhouetteSize / 2} ${y - silhouetteSize / 2}`;
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={size / 2}
        fill={color}
        stroke={colors.markerOutline}
        strokeWidth={outlineWidth}
      />
      <Path
        d={path}
        fill={colors.onAccent}
        transform={`translate(${origin}) scale(${silhouetteSize / SILHOUETTE_SIZE})`}
      />
    </G>
  );
}

interface SpeciesIconProps {
  speciesId: string;
  size?: number;
}

/** The silhouette of the species' subgroup on its colour. */
export function SpeciesIcon({ speciesId, size = SIZES.rowIcon }: SpeciesIconProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <SpeciesGlyph speciesId={speciesId} x={size / 2} y={size / 2} size={size} />
      </Svg>
    </View>
  );
}
