/** A temporary file from the camera or the picker, in any image format. */
export interface SourceImage {
  uri: string;
  /** EXIF DateTimeOriginal ("2026:05:09 08:10:00"), in local time. */
  exifDateTime: string | null;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegOptions {
  /** A larger image is reduced to this longest edge. A smaller one is not enlarged. */
  maxEdgePx: number;
  quality: number;
}

export interface PhotoService {
  requestCameraPermission(): Promise<boolean>;
  /** Returns null if the user cancels. */
  captureImage(): Promise<SourceImage | null>;
  /** `maxCount` must be at least 1. Returns no images if the user cancels. */
  pickImages(maxCount: number): Promise<SourceImage[]>;
  /** Returns, once, the images of a capture or pick during which Android destroyed the app. */
  takePendingImages(): Promise<SourceImage[]>;
  /** Writes an upright JPEG without EXIF to the cache. Rejects if `sourceUri` is not an image. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<ImageSize & { uri: string }>;
  /** Requests write-only access. */
  requestGalleryPermission(): Promise<boolean>;
  /** Returns the id of the new gallery asset. */
  copyToGallery(uri: string): Promise<string>;
}
