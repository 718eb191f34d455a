import { applyOffset, computeOffset, getCoordinate } from '../../src/utils/geo';

test('measures a degree of longitude at 60° north as half a degree of latitude', () => {
  const offset = computeOffset({ lat: 60, lng: 10 }, { lat: 60.001, lng: 10.001 });

  expect(offset).toEqual({ eastM: expect.closeTo(55.6, 1), northM: expect.closeTo(111.2, 1) });
});

test('recovers an offset that crosses the antimeridian', () => {
  const origin = { lat: -16.8, lng: 179.9999 };

  const offset = computeOffset(origin, applyOffset(origin, { eastM: 50, northM: -20 }));

  expect(offset).toEqual({ eastM: expect.closeTo(50), northM: expect.closeTo(-20) });
});

test('keeps a position on the prime meridian', () => {
  expect(getCoordinate({ lat: 49.3, lng: 0 })).toEqual({ lat: 49.3, lng: 0 });
});

test('returns no position when a coordinate is missing', () => {
  expect(getCoordinate({ lat: 49.3 })).toBeUndefined();
});
