import sharp from 'sharp';

/** Returns a plain JPEG. `orientation` is the EXIF tag: 6 means rotated by 90°. */
export async function createJpeg({ width = 64, height = 48, orientation = 1 } = {}) {
  const jpeg = await sharp({ create: { width, height, channels: 3, background: '#3F5F2A' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return new Uint8Array(jpeg);
}
