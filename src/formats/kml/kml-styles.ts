import { SPECIES_SUBGROUPS } from '@/domain/enums';
import { getSpecies } from '@/domain/species';

const SPECIES_COLORS = {
  frog: '#9CBF6B',
  salamander: '#F0C245',
  turtle: '#C9A27A',
  lizard: '#7DBDB5',
  snake: '#D98C8C',
  unknown: '#BBBBBB',
};
const TRACE = '#F2A541';

export const TRANSECT_STYLE_ID = 'transect';

const FIND_STYLE_IDS = [...SPECIES_SUBGROUPS, 'unknown'] as const;

/** A white disc with a dark rim, which each style tints. It is inline so that no file is fetched. */
const DISC_ICON_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAACAAAAAgBAMAAACBVGfHAAAAMFBMVEVMaXEhISElJSUhISEhISEhISEgICAiIiL///+oqKiGhob19fU1NTXo6OhNTU1vb29tq4ZhAAAAB3RSTlMAYhDZsbY+nIalKgAAAAlwSFlzAAALEwAACxMBAJqcGAAAALlJREFUKM9jYMAO1AQFk5D5ouVAEIjgC5eDgSGMr1JeXvdr/fPycicIn8m8/OSNjo7eOeXFCmAB5fKqHR1A0L283Ags4F4+owMMOstLQHzG8soOKJheLgAUYC5fARPoKjcACojX7IAJdB8vBAqEw3UA9ZQCLS2vRQhcL1dgYCt/gRDoK08AWvIDIdAPtIYRYQnIGqwCaFowDMWwFsNhmE7H8ByG9zECCDMIMQIZIxowIwozKjEjGwkAABkPrkGZuxsDAAAAAElFTkSuQmCC';

/** Replaces the default balloon, which repeats the name and adds links to directions. */
const BALLOON_STYLE = '<BalloonStyle><text>$[description]</text></BalloonStyle>';

/** Converts "#rrggbb" to KML's "aabbggrr". */
function toKmlColor(hexColor: string): string {
  return hexColor.replace(/#(..)(..)(..)/, 'ff$3$2$1').toLowerCase();
}

export function getFindStyleId(speciesId: string): (typeof FIND_STYLE_IDS)[number] {
  return getSpecies(speciesId)?.subgroup ?? 'unknown';
}

export function formatStyles(): string {
  const lineStyle = `<LineStyle><color>${toKmlColor(TRACE)}</color><width>4</width></LineStyle>`;
  const findStyles = FIND_STYLE_IDS.map((id) => {
    const iconStyle = `<IconStyle><color>${toKmlColor(SPECIES_COLORS[id])}</color><scale>0.8</scale><Icon><href>${DISC_ICON_URI}</href></Icon></IconStyle>`;
    return `<Style id="${id}">${iconStyle}<LabelStyle><scale>0.7</scale></LabelStyle>${BALLOON_STYLE}</Style>\n`;
  });
  return `<Style id="${TRANSECT_STYLE_ID}">${lineStyle}${BALLOON_STYLE}</Style>\n${findStyles.join('')}`;
}
