import * as fc from 'fast-check';

import { estimateLabelWidth, hasOverlap, positionPointLabels } from './chartLabels';

const CHART = { width: 248, height: 150 };
const LABEL_HEIGHT = 14;

const pointArbitrary = fc.record({
  y: fc.integer({ min: 0, max: CHART.height }),
  labelWidth: fc.constantFrom('5:00', '10:48', '1:02:00').map(estimateLabelWidth),
});
const anchorsArbitrary = fc
  .array(fc.option(pointArbitrary, { freq: 20 }), { minLength: 12, maxLength: 12 })
  .map(spreadPoints);

function spreadPoints(points) {
  return points.map((point, index) => point && { ...point, x: (index * CHART.width) / 11 });
}

function assertForTwelvePaces(assertLabels) {
  const flatLines = [0, 75, 150].map((y) => [
    spreadPoints(Array(12).fill({ y, labelWidth: estimateLabelWidth('10:48') })),
  ]);
  const property = fc.property(anchorsArbitrary, (anchors) => {
    assertLabels(positionPointLabels(anchors, LABEL_HEIGHT, CHART), anchors);
  });
  fc.assert(property, { seed: 1, numRuns: 200, examples: flatLines });
}

it('labels every point and no gap', () => {
  assertForTwelvePaces((labels, anchors) => {
    expect(labels.map(Boolean)).toEqual(anchors.map(Boolean));
  });
});

it('never lets two labels collide', () => {
  assertForTwelvePaces((labels) => {
    const collidingLabels = labels.filter((a) =>
      labels.some((b) => a && b && a !== b && hasOverlap(a, b)),
    );
    expect(collidingLabels).toEqual([]);
  });
});

it('never clips a label', () => {
  const isClipped = ({ x, y, width, height }) =>
    x < 0 || y < 0 || x + width > CHART.width || y + height > CHART.height;

  assertForTwelvePaces((labels) => {
    expect(labels.filter(Boolean).filter(isClipped)).toEqual([]);
  });
});
