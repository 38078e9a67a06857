/** Sizes in dp that both map views and the marker images share. */
export const MAP_SIZES = {
  traceWidth: 5,
  traceCasingWidth: 8,
  guideWidth: 3,
  guideDash: 8,
  marker: 34,
  markerOutline: 2.5,
  startDot: 8,
  positionDot: 16,
  /** Wider than a marker, so that the position shows around a find that was just made. */
  positionHalo: 58,
  dotOutline: 3,
} as const;

export const MARKER_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.3)';

export const ACCURACY_CIRCLE_OPACITY = 0.2;

export const CAMERA_ANIMATION_MS = 350;

/** A tile map has one image per count up to 9, then one per bucket: "10+", "20+" and so on. */
export const CLUSTER_BUCKETS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100] as const;
