import { screen } from '@testing-library/react-native';

import { InspectionDetailScreen } from '../../../src/views/fieldwork/inspections/InspectionDetailScreen';
import {
  buildInspection,
  customerSite,
  northPit,
  renderFieldworkScreen,
  site,
} from '../../support/fieldwork';
import { pressButton } from '../../support/interactions';

async function renderDetail(inspection, options = {}) {
  const view = await renderFieldworkScreen(InspectionDetailScreen, {
    params: { inspectionId: inspection.id },
    inspections: [inspection],
    ...options,
  });
  await screen.findByText(site.name);
  return view;
}

test('opens the report builder for a professional', async () => {
  const inspection = buildInspection();
  const { navigations } = await renderDetail(inspection);

  await pressButton('Create report');

  expect(navigations).toEqual([
    { name: 'ReportBuilder', params: { siteId: site.id, sourceId: inspection.id } },
  ]);
});

test('offers no report to a customer', async () => {
  await renderDetail(buildInspection(), { sites: [customerSite] });

  expect(screen.queryByRole('button', { name: 'Create report' })).toBeNull();
});

test('shows "Not measured" for a test point without a value', async () => {
  const measurements = [{ testPointId: northPit.id, name: northPit.name }];

  await renderDetail(
    buildInspection({ items: [{ key: 'earth_resistance', verdict: 'fail', measurements }] }),
  );

  expect(screen.getByText('Not measured')).toBeOnTheScreen();
});

test('does not call a partial inspection passed', async () => {
  await renderDetail(buildInspection({ isPartial: true }));

  expect(screen.getByText('Partial')).toBeOnTheScreen();
  expect(screen.queryByText('Passed')).toBeNull();
});

test('counts the photos that are not uploaded yet', async () => {
  await renderDetail(buildInspection({ missingPhotoIds: ['first', 'second'] }));

  expect(screen.getByText('2 photos have not been uploaded yet.')).toBeOnTheScreen();
});
