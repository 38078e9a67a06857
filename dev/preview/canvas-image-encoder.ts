import type { EncodeImage } from '../fakes/photos';
import { createBlob, readBlob } from './browser-files';

export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  // Every canvas is read back, which is slow from an emulated GPU.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a canvas of ${width} × ${height} px`);
  return context;
}

export async function encodeCanvas(canvas: OffscreenCanvas, quality: number): Promise<Uint8Array> {
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

export const encodeImageWithCanvas: EncodeImage = async (bytes, { maxEdgePx, quality }) => {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await createImageBitmap(createBlob([bytes]));
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = createCanvasContext(width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { bytes: await encodeCanvas(context.canvas, quality), width, height };
};
