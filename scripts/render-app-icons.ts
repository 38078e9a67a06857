import sharp, { type Sharp } from 'sharp';

const SOURCE_DIRECTORY = 'assets/source';
const OUTPUT_DIRECTORY = 'assets/images';
const ICON_SIZE = 1024;
/** Launchers show the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_INSET = Math.round((ICON_SIZE * 18) / 108);
const NOTIFICATION_ICON_SIZE = 96;

function loadSource(name: string): Sharp {
  return sharp(`${SOURCE_DIRECTORY}/${name}.svg`);
}

function fitAdaptiveIcon(image: Sharp): Sharp {
  return image.resize(ICON_SIZE - 2 * ADAPTIVE_INSET).extend({
    top: ADAPTIVE_INSET,
    right: ADAPTIVE_INSET,
    bottom: ADAPTIVE_INSET,
    left: ADAPTIVE_INSET,
    background: 'transparent',
  });
}

export async function renderAppIcons(): Promise<void> {
  const icon = await loadSource('skin')
    .composite([{ input: `${SOURCE_DIRECTORY}/eye.svg` }])
    .toBuffer();
  const imagesByName = {
    // The App Store refuses an icon with an alpha channel.
    icon: sharp(icon).removeAlpha(),
    'adaptive-icon-background': loadSource('skin'),
    'adaptive-icon-foreground': fitAdaptiveIcon(loadSource('eye')),
    'adaptive-icon-monochrome': fitAdaptiveIcon(loadSource('eye-monochrome')),
    'notification-icon': loadSource('eye-monochrome')
      .trim()
      .resize(NOTIFICATION_ICON_SIZE, NOTIFICATION_ICON_SIZE, {
        fit: 'contain',
        background: 'transparent',
      }),
    'splash-icon': loadSource('eye'),
  };
  for (const [name, image] of Object.entries(imagesByName)) {
    await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}
