import { computeFittingRegion } from '../../src/utils/mapRegion';

test('centers the region between the outermost coordinates', () => {
  const coordinates = [
    { lat: 45, lng: 4 },
    { lat: 45.1, lng: 4.2 },
    { lat: 47, lng: 6 },
  ];

  expect(computeFittingRegion(coordinates, 0)).toMatchObject({ lat: 46, lng: 5 });
});

test('spans the padded diameter around a single coordinate', () => {
  const region = computeFittingRegion([{ lat: 0, lng: 0 }], 111_195);

  expect(region.latDelta).toBeCloseTo(2.5);
});

test('spans twice as many degrees of longitude at latitude 60', () => {
  const region = computeFittingRegion([{ lat: 60, lng: 25 }], 5_000);

  expect(region.lngDelta / region.latDelta).toBeCloseTo(2);
});

test('stops at the pole', () => {
  const region = computeFittingRegion([{ lat: 89.99, lng: 0 }], 20_000);

  expect(region.lat + region.latDelta / 2).toBeCloseTo(90);
});
