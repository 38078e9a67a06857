import type { ImageSize } from '@/services/photos';

import { createCanvasContext, encodeCanvas } from '../../preview/canvas-image-encoder';
import { createRandom } from '../random';
import { ANIMAL_STYLES, type AnimalStyle } from './animal-styles';
import { drawAnimal } from './draw-animal';
import { drawGround } from './draw-ground';
import { SCENE_HEIGHT, SCENE_WIDTH, type Canvas } from './shapes';

/** Longer than 2048 px, so that the app has to resize it. */
const CAMERA_SIZE = { width: 2400, height: 1800 };
/** Enlarging the small ground blurs it, as a macro lens does. */
const GROUND_SIZE = { width: 400, height: 300 };

let cameraPhotoCount = 0;

function createScene({ width, height }: ImageSize): Canvas {
  const canvas = createCanvasContext(width, height);
  canvas.scale(width / SCENE_WIDTH, height / SCENE_HEIGHT);
  return canvas;
}

function drawVignette(canvas: Canvas): void {
  const gradient = canvas.createRadialGradient(440, 300, 120, 500, 375, 680);
  gradient.addColorStop(0, '#FFE9B014');
  gradient.addColorStop(1, '#0A06008C');
  canvas.fillStyle = gradient;
  canvas.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
}

/** Returns a JPEG of an animal seen from above. `seed` selects its pose and surroundings. */
export function drawPhoto(style: AnimalStyle, size: ImageSize, seed: number): Promise<Uint8Array> {
  const random = createRandom(seed);
  const ground = createScene(GROUND_SIZE);
  drawGround(ground, style.ground, random);
  const canvas = createScene(size);
  canvas.drawImage(ground.canvas, 0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  drawAnimal(canvas, style, random);
  drawVignette(canvas);
  return encodeCanvas(canvas.canvas, 0.85);
}

/** Returns a different animal on each call. */
export function drawCameraPhoto(): Promise<Uint8Array> {
  const styles = Object.values(ANIMAL_STYLES);
  const style = styles[cameraPhotoCount % styles.length] as AnimalStyle;
  cameraPhotoCount += 1;
  return drawPhoto(style, CAMERA_SIZE, cameraPhotoCount);
}
