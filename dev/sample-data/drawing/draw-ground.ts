import type { Random } from '../random';
import type { Ground } from './animal-styles';
import { fillEllipse, SCENE_HEIGHT, SCENE_WIDTH, setShadow, type Canvas } from './shapes';

type DrawItem = (canvas: Canvas, random: Random) => void;

function createLitFill(
  canvas: Canvas,
  hue: number,
  saturation: number,
  lightness: number,
): CanvasGradient {
  const gradient = canvas.createLinearGradient(0, -50, 0, 50);
  gradient.addColorStop(0, `hsl(${hue + 5} ${saturation}% ${lightness + 9}%)`);
  gradient.addColorStop(1, `hsl(${hue} ${saturation}% ${lightness - 9}%)`);
  return gradient;
}

const drawLeaf: DrawItem = (canvas, { getNumber }) => {
  canvas.fillStyle = createLitFill(canvas, getNumber(16, 36), getNumber(45, 68), getNumber(24, 48));
  canvas.fill(new Path2D('M-90 0C-60-68 40-62 100 0C40 62-60 68-90 0Z'));
  canvas.shadowColor = 'transparent';
  canvas.strokeStyle = '#2A140855';
  canvas.lineWidth = 1.6;
  const veins = [-70, -45, -20, 5, 30].map(
    (x) => `M${x + 28}-${36 - x / 8}L${x} 0l28 ${36 - x / 8}`,
  );
  canvas.stroke(new Path2D(`M-112 0H96${veins.join('')}`));
};

const drawFrond: DrawItem = (canvas, { getNumber }) => {
  canvas.fillStyle = createLitFill(
    canvas,
    getNumber(72, 112),
    getNumber(38, 58),
    getNumber(17, 38),
  );
  canvas.beginPath();
  for (let x = -80; x < 80; x += 13) {
    const length = (95 - x) / 9;
    for (const side of [-1, 1]) {
      canvas.moveTo(x, 0);
      canvas.ellipse(x + length / 2, side * length, length, 5, side * 1.1, 0, 2 * Math.PI);
    }
  }
  canvas.fill();
};

const drawStone: DrawItem = (canvas, { getNumber }) => {
  canvas.fillStyle = createLitFill(canvas, getNumber(28, 44), getNumber(7, 20), getNumber(40, 68));
  fillEllipse(canvas, [0, 0], getNumber(40, 80), getNumber(32, 52));
};

const GROUNDS: Record<Ground, { color: string; drawItem: DrawItem; itemCount: number }> = {
  leaves: { color: '#2B190C', drawItem: drawLeaf, itemCount: 130 },
  moss: { color: '#15230D', drawItem: drawFrond, itemCount: 220 },
  stones: { color: '#4A4136', drawItem: drawStone, itemCount: 190 },
};

export function drawGround(canvas: Canvas, ground: Ground, random: Random): void {
  const { color, drawItem, itemCount } = GROUNDS[ground];
  canvas.fillStyle = color;
  canvas.fillRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  for (let index = 0; index < itemCount; index += 1) {
    const scale = random.getNumber(0.7, 1.35);
    canvas.save();
    canvas.translate(random.getNumber(0, SCENE_WIDTH), random.getNumber(0, SCENE_HEIGHT));
    canvas.rotate(random.getNumber(0, 2 * Math.PI));
    canvas.scale(scale, scale);
    setShadow(canvas, '#00000080', 10, 5);
    drawItem(canvas, random);
    canvas.restore();
  }
}
