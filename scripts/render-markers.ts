import sharp, { type OverlayOptions } from 'sharp';

import { CLUSTER_BUCKETS, MAP_SIZES } from '@/constants/map';
import { SILHOUETTE_FRACTION, SILHOUETTE_SIZE, SPECIES_ICONS } from '@/constants/species-icons';
import { THEMES } from '@/constants/theme';

const OUTPUT_DIRECTORY = 'assets/markers';
const FONT_PATH =
  'node_modules/@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf';
const PIXEL_RATIOS = [1, 2, 3];
const BASE_DPI = 72;
const SHADOW_MARGIN = 4;
const LARGEST_EXACT_COUNT = 9;

const { colors } = THEMES.light;

interface Disc {
  diameter: number;
  fill: string;
  outlineColor: string;
  outlineWidth: number;
  /** SVG elements around the origin. */
  content?: string;
  text?: string;
}

function createDiscSvg({ diameter, fill, outlineColor, outlineWidth, content = '' }: Disc): Buffer {
  const outerRadius = diameter / 2 + outlineWidth;
  const half = Math.ceil(outerRadius + SHADOW_MARGIN);
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-half} ${-half} ${2 * half} ${2 * half}">
      <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
        <feDropShadow dx="0" dy="1" stdDeviation="1.3" flood-opacity="0.4" />
      </filter>
      <circle r="${outerRadius}" fill="${outlineColor}" filter="url(#shadow)" />
      <circle r="${diameter / 2}" fill="${fill}" />
      ${content}
    </svg>`);
}

function createTextOverlay(text: string, pixelRatio: number): OverlayOptions {
  const fontSize = text.length > 3 ? 12 : 16;
  return {
    input: {
      text: {
        text: `<span foreground="${colors.onTabIndicator}">${text}</span>`,
        font: `JetBrains Mono Bold ${fontSize}`,
        fontfile: FONT_PATH,
        dpi: BASE_DPI * pixelRatio,
        rgba: true,
      },
    },
  };
}

async function renderDisc(name: string, disc: Disc): Promise<void> {
  for (const pixelRatio of PIXEL_RATIOS) {
    const suffix = pixelRatio === 1 ? '' : `@${pixelRatio}x`;
    await sharp(createDiscSvg(disc), { density: BASE_DPI * pixelRatio })
      .composite(disc.text ? [createTextOverlay(disc.text, pixelRatio)] : [])
      .png({ compressionLevel: 9 })
      .toFile(`${OUTPUT_DIRECTORY}/${name}${suffix}.png`);
  }
}

/** Renders the images of Google's markers, to match those that the grid map draws. */
export async function renderMarkers(): Promise<void> {
  const marker = {
    diameter: MAP_SIZES.marker,
    outlineColor: colors.markerOutline,
    outlineWidth: MAP_SIZES.markerOutline,
  };
  const silhouetteSize = MAP_SIZES.marker * SILHOUETTE_FRACTION;
  const transform = `translate(${-silhouetteSize / 2} ${-silhouetteSize / 2}) scale(${silhouetteSize / SILHOUETTE_SIZE})`;
  for (const [name, { path, color }] of Object.entries(SPECIES_ICONS)) {
    const content = `<path d="${path}" fill="${colors.onAccent}" transform="${transform}" />`;
    await renderDisc(name, { ...marker, fill: color, content });
  }
  for (const count of CLUSTER_BUCKETS) {
    const text = count > LARGEST_EXACT_COUNT ? `${count}+` : String(count);
    await renderDisc(`cluster-${count}`, { ...marker, fill: colors.tabIndicator, text });
  }
  await renderDisc('start', {
    diameter: MAP_SIZES.startDot,
    fill: colors.markerOutline,
    outlineColor: colors.trace,
    outlineWidth: MAP_SIZES.dotOutline,
  });
  await renderDisc('position', {
    diameter: MAP_SIZES.positionDot,
    fill: colors.position,
    outlineColor: colors.markerOutline,
    outlineWidth: MAP_SIZES.dotOutline,
  });
}
