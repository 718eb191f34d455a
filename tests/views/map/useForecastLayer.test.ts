import { useForecastLayer } from '../../../src/views/map/useForecastLayer';
import { renderScreenHook } from '../../support/render';

const area = {
  id: 'hail',
  kind: 'hail',
  lat: 45.7,
  lng: 4.9,
  radiusM: 6000,
  startsAt: new Date(2020, 4, 14, 16).toISOString(),
  isSimulated: true,
};

test('names the hazard, its time and that it is simulated', async () => {
  const { result } = await renderScreenHook(() => useForecastLayer([area], 80));

  expect(result.current.markers).toMatchObject([
    { accessibilityLabel: 'Hail forecast · 14\u00A0May\u00A02020, 16:00 · Simulated' },
  ]);
});

test('draws an area without its icon when zoomed out', async () => {
  const { result } = await renderScreenHook(() => useForecastLayer([area], 2000));

  expect(result.current).toMatchObject({ circles: [{ radiusM: 6000 }], markers: [] });
});
