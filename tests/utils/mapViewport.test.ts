import { computeGridBounds, computeVisibleBounds } from '../../src/utils/mapViewport';

const region = { lat: 45.67, lng: 4.93, latDelta: 0.3, lngDelta: 0.3 };

test('the grid bounds contain the visible area', () => {
  expect(computeGridBounds(region)).toEqual({
    south: 45.5,
    north: 45.875,
    west: 4.75,
    east: 5.125,
  });
});

test('the grid bounds stay the same after a small pan', () => {
  expect(computeGridBounds({ ...region, lng: 4.95 })).toEqual(computeGridBounds(region));
});

test('an area across the antimeridian spans every longitude', () => {
  expect(computeVisibleBounds({ ...region, lng: 179.9 })).toMatchObject({ west: -180, east: 180 });
});

test('an area stops at the pole', () => {
  expect(computeGridBounds({ ...region, lat: 89.9 }).north).toBe(90);
});
