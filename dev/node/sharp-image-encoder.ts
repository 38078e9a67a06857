import type { EncodeImage } from '../fakes/photos';

export const encodeImageWithSharp: EncodeImage = async (bytes, { maxEdgePx, quality }) => {
  // Most tests and commands encode no image, so they skip loading the native module.
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(bytes)
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: Math.round(quality * 100) })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
};
