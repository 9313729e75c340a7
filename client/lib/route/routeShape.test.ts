import { UK_LOCALE, US_LOCALE } from '@dev/testing/locales';
import { createSteadyRoute, ROUTE_START } from '@dev/testing/routes';
import { wrapLongitude } from '../geo';
import { createProjection } from './projection';
import { createRouteShape } from './routeShape';
import { createScaleBar } from './scaleBar';
import { createRouteThumbnail } from './svgPath';
import { calculateRouteDistanceM } from './track';

describe('a route of 15,000 points', () => {
  const route = createSteadyRoute(15_000, (index) => ({ segmentIndex: index < 7500 ? 0 : 1 }));

  it('is drawn with 1,000 points', () => {
    expect(createRouteShape(route).polylines.flat()).toHaveLength(1000);
  });

  it('keeps both ends of each segment', () => {
    const ends = createRouteShape(route).polylines.flatMap((polyline) => [
      polyline[0],
      polyline.at(-1),
    ]);

    expect(ends).toEqual([0, 7499, 7500, 14_999].map((index) => route[index]));
  });
});

describe('a route east across the antimeridian', () => {
  const route = createSteadyRoute(21).map((point, index) => ({
    ...point,
    time: ROUTE_START + index * 30_000,
    lat: 0.001,
    lon: wrapLongitude(179.99 + index / 1000),
  }));

  it('is measured across the meridian', () => {
    expect(calculateRouteDistanceM(route, 'running')).toBeCloseTo(2224, 0);
  });

  it('has narrow bounds centred on the meridian', () => {
    const { bounds } = createRouteShape(route);

    expect(Math.abs(bounds.lon)).toBeCloseTo(180, 5);
    expect(bounds.lonDelta).toBeCloseTo(0.02, 5);
  });

  it('is drawn as one line from left to right', () => {
    expect(createRouteThumbnail(route)).toBe('M0 50L100 50');
  });

  it('converts a drawn point back to its coordinate', () => {
    const projection = createProjection(createRouteShape(route).bounds, {
      width: 300,
      height: 200,
    });

    expect(projection.toCoordinate(projection.toPoint(route[20])).lon).toBeCloseTo(-179.99, 6);
  });
});

it('draws a route that never moves at the centre', () => {
  expect(createRouteThumbnail(createSteadyRoute(5, () => ({ distanceM: 0 })))).toBe('M50 50L50 50');
});

it.each([
  [740, '500 m', UK_LOCALE],
  [2600, '2 km', UK_LOCALE],
  [740, '2,000 ft', US_LOCALE],
  [2600, '1 mi', US_LOCALE],
])('labels a scale bar of up to %d m "%s"', (maxLengthM, expectedLabel, locale) => {
  expect(createScaleBar(maxLengthM, locale).label).toBe(expectedLabel);
});
