import { SPECIES_ICONS } from '@/constants/species-icons';
import { THEMES } from '@/constants/theme';

/** A find's style id is the name of its species icon. */
export const TRANSECT_STYLE_ID = 'transect';

/** A white disc with a dark rim, which each style tints. It is inline so that no file is fetched. */
const DISC_ICON_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAACAAAAAgBAMAAACBVGfHAAAAMFBMVEVMaXEhISElJSUhISEhISEhISEgICAiIiL///+oqKiGhob19fU1NTXo6OhNTU1vb29tq4ZhAAAAB3RSTlMAYhDZsbY+nIalKgAAAAlwSFlzAAALEwAACxMBAJqcGAAAALlJREFUKM9jYMAO1AQFk5D5ouVAEIjgC5eDgSGMr1JeXvdr/fPycicIn8m8/OSNjo7eOeXFCmAB5fKqHR1A0L283Ags4F4+owMMOstLQHzG8soOKJheLgAUYC5fARPoKjcACojX7IAJdB8vBAqEw3UA9ZQCLS2vRQhcL1dgYCt/gRDoK08AWvIDIdAPtIYRYQnIGqwCaFowDMWwFsNhmE7H8ByG9zECCDMIMQIZIxowIwozKjEjGwkAABkPrkGZuxsDAAAAAElFTkSuQmCC';

/** Replaces the default balloon, which repeats the name and adds links to directions. */
const BALLOON_STYLE = '<BalloonStyle><text>$[description]</text></BalloonStyle>';

/** Converts "#rrggbb" to KML's "aabbggrr". */
function toKmlColor(hexColor: string): string {
  return hexColor.replace(/#(..)(..)(..)/, 'ff$3$2$1').toLowerCase();
}

export function formatStyles(): string {
  // Satellite imagery is dark, whatever the app's theme.
  const lineStyle = `<LineStyle><color>${toKmlColor(THEMES.dark.colors.trace)}</color><width>4</width></LineStyle>`;
  const findStyles = Object.entries(SPECIES_ICONS).map(([id, { color }]) => {
    const iconStyle = `<IconStyle><color>${toKmlColor(color)}</color><scale>0.8</scale><Icon><href>${DISC_ICON_URI}</href></Icon></IconStyle>`;
    return `<Style id="${id}">${iconStyle}<LabelStyle><scale>0.7</scale></LabelStyle>${BALLOON_STYLE}</Style>\n`;
  });
  return `<Style id="${TRANSECT_STYLE_ID}">${lineStyle}${BALLOON_STYLE}</Style>\n${findStyles.join('')}`;
}
