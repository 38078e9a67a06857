import { splitIntoSegments } from '@/domain/route';
import type { TrackPoint } from '@/domain/track-point';

interface SegmentLine {
  segment: number;
  pointCount: number;
  /** At least two, as KML and WKT require: a segment of one point repeats it. */
  positions: string;
}

interface LineBuilder {
  addPoints(points: readonly TrackPoint[]): void;
  listLines(): SegmentLine[];
}

/** Formats a track page by page, as one list of positions per segment. */
export function createLineBuilder(
  formatPosition: (point: TrackPoint) => string,
  separator: string,
): LineBuilder {
  const lines: SegmentLine[] = [];
  return {
    addPoints(points) {
      for (const segmentPoints of splitIntoSegments(points)) {
        const segment = segmentPoints[0]?.segment ?? 0;
        const positions = segmentPoints.map(formatPosition).join(separator);
        const lastLine = lines.at(-1);
        if (lastLine?.segment === segment) {
          lastLine.pointCount += segmentPoints.length;
          lastLine.positions += separator + positions;
        } else {
          lines.push({ segment, pointCount: segmentPoints.length, positions });
        }
      }
    },
    listLines: () =>
      lines.map((line) =>
        line.pointCount === 1
          ? { ...line, positions: line.positions + separator + line.positions }
          : line,
      ),
  };
}
