import type { Point } from './body-plans';

export type Canvas = OffscreenCanvasRenderingContext2D;

export const SCENE_WIDTH = 1000;
export const SCENE_HEIGHT = 750;

export function fillEllipse(
  canvas: Canvas,
  [x, y]: Point,
  radiusX: number,
  radiusY: number = radiusX,
  rotation: number = 0,
): void {
  canvas.beginPath();
  canvas.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
  canvas.fill();
}

/** Moves `origin` by `offset`, which is given in axes rotated by `angle`. */
export function offsetPoint([x, y]: Point, [along, across]: Point, angle: number): Point {
  return [
    x + along * Math.cos(angle) - across * Math.sin(angle),
    y + along * Math.sin(angle) + across * Math.cos(angle),
  ];
}

/** Sets a shadow that falls to the lower right. Canvas shadows ignore the transform's scale. */
export function setShadow(canvas: Canvas, color: string, blur: number, offset: number): void {
  const scale = canvas.canvas.width / SCENE_WIDTH;
  canvas.shadowColor = color;
  canvas.shadowBlur = blur * scale;
  canvas.shadowOffsetX = offset * scale * 0.6;
  canvas.shadowOffsetY = offset * scale;
}
