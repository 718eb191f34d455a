import { waitFor } from '@testing-library/react-native';

import { useStrikeOverlay } from '../../../src/hooks/alerts/useStrikeOverlay';
import { buildAlert } from '../../support/alerts';
import { renderScreenHook } from '../../support/render';

it('loads the new strikes of the visible area after an alert', async () => {
  const { result, server, emitEvent } = await renderScreenHook(
    () => useStrikeOverlay({ south: 45, west: 4, north: 46, east: 5 }),
    { routes: { 'GET /strike-overlay': { clusters: [] } } },
  );
  const cell = { lat: 45.5, lng: 4.5, isSimulated: false };
  const time = '2027-06-15T10:00:00Z';
  server.setRoutes({
    'GET /strike-overlay': { clusters: [{ ...cell, strikeCount: 4, lastStrikeAt: time }] },
  });

  await emitEvent('alert:new', buildAlert());

  await waitFor(() =>
    expect(result.current.cells).toEqual([{ ...cell, count: 4, latestAt: time }]),
  );
});
