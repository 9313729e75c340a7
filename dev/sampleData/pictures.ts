import {
  createBitmap,
  fillCircle,
  fillColumn,
  fillRow,
  mixColors,
  type Bitmap,
  type Color,
} from './bitmap';
import { encodePng } from './png';
import { createRandom, type Random } from './random';

const WIDTH = 720;
const HEIGHT = 900;
const HORIZON_Y = 540;
const SHORE_Y = 640;

interface Palette {
  zenith: Color;
  horizon: Color;
  sun: Color;
  farHill: Color;
  nearHill: Color;
}

const PALETTES: [Palette, ...Palette[]] = [
  {
    zenith: [104, 160, 196],
    horizon: [253, 224, 178],
    sun: [255, 248, 224],
    farHill: [136, 172, 170],
    nearHill: [17, 56, 46],
  },
  {
    zenith: [66, 58, 122],
    horizon: [252, 160, 112],
    sun: [255, 228, 168],
    farHill: [178, 102, 126],
    nearHill: [36, 26, 62],
  },
  {
    zenith: [66, 150, 218],
    horizon: [212, 238, 244],
    sun: [255, 252, 232],
    farHill: [128, 186, 164],
    nearHill: [24, 84, 54],
  },
  {
    zenith: [226, 132, 84],
    horizon: [254, 222, 146],
    sun: [255, 248, 216],
    farHill: [212, 138, 88],
    nearHill: [70, 36, 36],
  },
  {
    zenith: [16, 30, 68],
    horizon: [92, 140, 170],
    sun: [240, 244, 236],
    farHill: [58, 96, 134],
    nearHill: [8, 22, 40],
  },
  {
    zenith: [150, 170, 214],
    horizon: [252, 216, 212],
    sun: [255, 250, 240],
    farHill: [166, 168, 204],
    nearHill: [38, 58, 92],
  },
];

/** Maps x to the y of a hill's outline. */
type Ridge = (x: number) => number;

function createRidge(baseY: number, amplitude: number, isRocky: boolean, random: Random): Ridge {
  const wavelength = random.getFloat(95, 170);
  const octaves = (isRocky ? [1, 2.3, 5.1, 11] : [1, 2.1]).map((frequency) => ({
    frequency,
    phase: random.getFloat(0, 2 * Math.PI),
  }));
  return (x) =>
    octaves.reduce((y, { frequency, phase }) => {
      const sine = Math.sin((x * frequency) / wavelength + phase);
      const wave = isRocky ? Math.asin(sine) : sine;
      return y + (amplitude * wave) / frequency ** 1.15;
    }, baseY);
}

function createGradient(from: Color, to: Color, top: number, bottom: number): Color[] {
  return Array.from({ length: HEIGHT }, (_, y) =>
    mixColors(from, to, Math.min(1, Math.max(0, (y - top) / (bottom - top)))),
  );
}

function drawSky(bitmap: Bitmap, palette: Palette, sunX: number, random: Random): void {
  createGradient(palette.zenith, palette.horizon, 0, HORIZON_Y - 80)
    .slice(0, SHORE_Y)
    .forEach((color, y) => fillRow(bitmap, y, 0, WIDTH, color));
  const sun = { x: sunX, y: random.getFloat(190, 330), radius: random.getFloat(42, 70) };
  fillCircle(bitmap, { ...sun, radius: sun.radius * 2.1 }, palette.sun, 0.1);
  fillCircle(bitmap, { ...sun, radius: sun.radius * 1.5 }, palette.sun, 0.16);
  fillCircle(bitmap, sun, palette.sun, 1);
}

function drawHills(bitmap: Bitmap, palette: Palette, layerCount: number, random: Random): void {
  const rockyLayerCount = random.getInteger(0, 3);
  const layers = Array.from({ length: layerCount }, (_, index) => {
    const baseY = 430 + index * 72;
    return { baseY, getY: createRidge(baseY, 44 - index * 5, index < rockyLayerCount, random) };
  });
  layers.forEach(({ baseY, getY }, index) => {
    const color = mixColors(palette.farHill, palette.nearHill, index * 0.18);
    const hazeColor = mixColors(color, palette.horizon, 0.3);
    const gradient = createGradient(color, hazeColor, baseY - 30, baseY + 150);
    for (let x = 0; x < WIDTH; x++) {
      fillColumn(bitmap, x, getY(x), layers[index + 1]?.getY(x) ?? HEIGHT, gradient);
    }
  });
}

function drawLake(bitmap: Bitmap, palette: Palette, sunX: number, random: Random): void {
  createGradient(palette.horizon, palette.zenith, SHORE_Y - 60, HEIGHT)
    .slice(SHORE_Y)
    .forEach((color, index) => fillRow(bitmap, SHORE_Y + index, 0, WIDTH, color));
  for (let top = SHORE_Y + 10; top < HEIGHT; top += 15) {
    const centerX = sunX + random.getFloat(-18, 18);
    const halfWidth = random.getFloat(18, 70);
    for (let y = top; y < top + 4; y++) {
      fillRow(bitmap, y, centerX - halfWidth, centerX + halfWidth, palette.sun, 0.55);
    }
  }
}

function drawTree(bitmap: Bitmap, x: number, groundY: number, height: number, color: Color): void {
  const top = Math.round(groundY - height);
  const tierHeight = height * 0.22;
  for (let depth = 0; depth < height + 6; depth++) {
    const isTrunk = depth >= 4 * tierHeight;
    const halfWidth = isTrunk ? height * 0.025 : depth * 0.17 + (depth % tierHeight) * 0.3;
    fillRow(bitmap, top + depth, x - halfWidth, x + halfWidth, color);
  }
}

function drawForeground(bitmap: Bitmap, { nearHill }: Palette, sunX: number, random: Random): void {
  const getY = createRidge(825, 26, false, random);
  const rowColors = new Array<Color>(HEIGHT).fill(nearHill);
  for (let x = 0; x < WIDTH; x++) fillColumn(bitmap, x, getY(x), HEIGHT, rowColors);

  const treeCount = random.getInteger(3, 6);
  for (let index = 0; index < treeCount; index++) {
    const margin = 30 + index * 52 + random.getFloat(0, 30);
    const x = sunX > WIDTH / 2 ? margin : WIDTH - margin;
    drawTree(bitmap, x, getY(x), random.getFloat(170, 270) - index * 22, nearHill);
  }
}

/** Draws a 720×900 landscape and returns it as a PNG file. */
export function createSamplePicture(seed: number): Uint8Array {
  const random = createRandom(seed);
  const bitmap = createBitmap(WIDTH, HEIGHT);
  // Consecutive seeds get different palettes.
  const palette = PALETTES.at(seed % PALETTES.length) ?? PALETTES[0];
  const sunX = random.getFloat(150, WIDTH - 150);
  const hasLake = random.getBoolean(0.45);

  drawSky(bitmap, palette, sunX, random);
  drawHills(bitmap, palette, hasLake ? 3 : 5, random);
  if (hasLake) drawLake(bitmap, palette, sunX, random);
  drawForeground(bitmap, palette, sunX, random);
  return encodePng(bitmap);
}
