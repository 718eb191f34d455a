import { buildEarthSeries, listCounterChanges } from '../../../src/utils/fieldwork/readings';

test('buildEarthSeries gives a renamed test point one series under its current name', () => {
  const readings = [
    { date: '2025-05-14', testPointId: 'pit', name: 'Pit 1', valueOhm: 5 },
    { date: '2026-05-14', testPointId: 'pit', name: 'North', valueOhm: 6 },
  ];

  const series = buildEarthSeries(readings, [{ id: 'pit', name: 'North pit' }], 'Resistance');

  expect(series).toMatchObject([{ label: 'North pit', points: [{ value: 5 }, { value: 6 }] }]);
});

test('listCounterChanges keeps the first reading of each value, latest first', () => {
  const readings = [0, 0, 2, 2, 0].map((value, index) => ({ value, readAt: `202${index}` }));

  expect(listCounterChanges(readings).map(({ readAt }) => readAt)).toEqual([
    '2024',
    '2022',
    '2020',
  ]);
});
