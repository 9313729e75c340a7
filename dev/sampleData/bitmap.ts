export type Color = readonly [red: number, green: number, blue: number];

export interface Bitmap {
  width: number;
  height: number;
  /** Three bytes a pixel, row by row. */
  pixels: Uint8Array;
}

export function createBitmap(width: number, height: number): Bitmap {
  return { width, height, pixels: new Uint8Array(width * height * 3) };
}

export function mixColors(from: Color, to: Color, ratio: number): Color {
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
    from[2] + (to[2] - from[2]) * ratio,
  ];
}

function blendPixel(bitmap: Bitmap, x: number, y: number, color: Color, opacity: number): void {
  const { width, height, pixels } = bitmap;
  if (x < 0 || x >= width || y < 0 || y >= height) return;
  const offset = (y * width + x) * 3;
  const transparency = 1 - opacity;
  pixels[offset] = (pixels[offset] ?? 0) * transparency + color[0] * opacity;
  pixels[offset + 1] = (pixels[offset + 1] ?? 0) * transparency + color[1] * opacity;
  pixels[offset + 2] = (pixels[offset + 2] ?? 0) * transparency + color[2] * opacity;
}

/** Fills row `y` from `left` to `right`. Fractional ends are anti-aliased. */
export function fillRow(
  bitmap: Bitmap,
  y: number,
  left: number,
  right: number,
  color: Color,
  opacity = 1,
): void {
  for (let x = Math.floor(left); x < right; x++) {
    blendPixel(bitmap, x, y, color, opacity * (Math.min(x + 1, right) - Math.max(x, left)));
  }
}

/** Fills column `x` from `top` to `bottom` with each row's colour. `top` is anti-aliased. */
export function fillColumn(
  bitmap: Bitmap,
  x: number,
  top: number,
  bottom: number,
  rowColors: Color[],
): void {
  for (let y = Math.floor(top); y < bottom; y++) {
    const color = rowColors[y];
    if (color) blendPixel(bitmap, x, y, color, Math.min(1, y + 1 - top));
  }
}

export function fillCircle(
  bitmap: Bitmap,
  circle: { x: number; y: number; radius: number },
  color: Color,
  opacity: number,
): void {
  for (let y = Math.ceil(circle.y - circle.radius); y < circle.y + circle.radius; y++) {
    const halfWidth = Math.sqrt(circle.radius ** 2 - (y - circle.y) ** 2);
    fillRow(bitmap, y, circle.x - halfWidth, circle.x + halfWidth, color, opacity);
  }
}
