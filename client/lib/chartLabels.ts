import { clampValue } from './collections';
import type { Point, Size } from './route/projection';

export interface Rectangle extends Point, Size {}

export interface PointLabel extends Rectangle {
  /** True when no nearby position was clear of the line, so that the label needs a background. */
  coversLine: boolean;
}

export interface LabelAnchor extends Point {
  labelWidth: number;
}

const POINT_GAP = 6;
const LINE_SAMPLE_FRACTIONS = Array.from({ length: 16 }, (_, index) => (index + 1) / 16);

/** An upper bound for the chart typeface, whose widest digit is 7.5 points. */
export function estimateLabelWidth(text: string): number {
  const digitCount = text.replace(/\D/g, '').length;
  return digitCount * 7.5 + (text.length - digitCount) * 3 + 1;
}

export function hasOverlap(a: Rectangle, b: Rectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Returns small squares along the line from `anchor` to each of its neighbours. */
function sampleLine(anchor: Point, neighbours: (Point | null | undefined)[]): Rectangle[] {
  return neighbours
    .filter((neighbour) => !!neighbour)
    .flatMap((neighbour) =>
      LINE_SAMPLE_FRACTIONS.map((fraction) => ({
        x: anchor.x + (neighbour.x - anchor.x) * fraction - 2,
        y: anchor.y + (neighbour.y - anchor.y) * fraction - 2,
        width: 4,
        height: 4,
      })),
    );
}

/** Lists positions in order of preference: above, below, then further away in both directions. */
function listCandidates(anchor: LabelAnchor, labelHeight: number, chart: Size): Rectangle[] {
  const { labelWidth: width } = anchor;
  const x = clampValue(anchor.x - width / 2, 0, chart.width - width);
  const offsets = Array.from(
    { length: Math.ceil(chart.height / 4) },
    (_, index) => POINT_GAP + index * 4,
  );
  return offsets
    .flatMap((offset) => [anchor.y - offset - labelHeight, anchor.y + offset])
    .filter((y) => y >= 0 && y + labelHeight <= chart.height)
    .map((y) => ({ x, y, width, height: labelHeight }));
}

/**
 * Positions the label of each point of a line chart inside the chart and clear of the other labels,
 * and clear of the line too where a nearby position allows it. A null anchor is a gap.
 */
export function positionPointLabels(
  anchors: readonly (LabelAnchor | null)[],
  labelHeight: number,
  chart: Size,
): (PointLabel | null)[] {
  const labels: (PointLabel | null)[] = [];
  for (const [index, anchor] of anchors.entries()) {
    if (!anchor) {
      labels.push(null);
      continue;
    }
    const isFree = (candidate: Rectangle): boolean =>
      labels.every((label) => !label || !hasOverlap(label, candidate));
    const line = sampleLine(anchor, [anchors[index - 1], anchors[index + 1]]);
    const isOffLine = (candidate: Rectangle): boolean =>
      line.every((square) => !hasOverlap(square, candidate));
    const candidates = listCandidates(anchor, labelHeight, chart);
    const nearbyCandidates = candidates.slice(0, 6).filter(isFree);
    const position = nearbyCandidates.find(isOffLine) ?? candidates.find(isFree);
    labels.push(position ? { ...position, coversLine: !isOffLine(position) } : null);
  }
  return labels;
}
