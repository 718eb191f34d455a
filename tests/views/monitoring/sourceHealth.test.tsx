import { screen } from '@testing-library/react-native';

import { SourceHealthMenuSection } from '../../../src/views/monitoring/SourceHealthMenuSection';
import { SourceHealthScreen } from '../../../src/views/monitoring/SourceHealthScreen';
import { buildLightningSource } from '../../support/monitoring';
import { renderScreen } from '../../support/render';

const outage = {
  source: buildLightningSource({ isLive: false }),
  expectedIntervalS: 300,
  failureReason: 'throttled',
  failedAt: '2027-06-15T10:00:00Z',
  recentGaps: [{ startedAt: '2027-06-12T08:00:00Z', endedAt: '2027-06-12T08:30:00Z' }],
};
const routes = { 'GET /admin/source-health': { sources: [outage] } };

it('gives the reason of an outage and the past gaps', async () => {
  await renderScreen(SourceHealthScreen, { routes });

  expect(await screen.findByText('The request quota is used up')).toBeVisible();
  expect(screen.getByText('Gap in the data')).toBeVisible();
});

it('names only the kind of source that is not configured', async () => {
  await renderScreen(SourceHealthScreen, { routes });

  expect(await screen.findByText('No forecast source')).toBeVisible();
  expect(screen.queryByText('No lightning source')).toBeNull();
});

it('flags an outage in the menu of the back office', async () => {
  await renderScreen(SourceHealthMenuSection, { routes });

  expect(await screen.findByText('No data')).toBeVisible();
});
