import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportDetailScreen } from '../../../src/views/reports/detail/ReportDetailScreen';
import { buildPage } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import {
  buildDraftReport,
  buildPublishedReport,
  createServicesWithDownloads,
} from '../../support/reports';

function renderReport(report, routes = {}) {
  return renderScreen(ReportDetailScreen, {
    params: { reportId: report.id },
    services: createServicesWithDownloads(),
    routes: {
      'GET /reports/{id}': report,
      'GET /reports/{id}/recipients': buildPage([
        {
          userId: 'customer',
          displayName: 'Hélène Garnier',
          siteRole: 'customer',
          isSelected: true,
        },
        { userId: 'insurer', displayName: 'Paul Renard', siteRole: 'viewer', isSelected: false },
      ]),
      ...routes,
    },
  });
}

test('a draft is published at its previewed version to the ticked people', async () => {
  const route = 'POST /reports/{id}/publish';
  const { server } = await renderReport(buildDraftReport({ version: 4 }), {
    [route]: buildPublishedReport(),
  });
  await pressButton('Publish');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Paul Renard' }));
  await pressButton('Confirm and publish');

  await screen.findByText(/No\. 2027-0042/);
  expect(server.getRequests(route)[0].body).toEqual({
    sharedWith: ['customer', 'insurer'],
    version: 4,
  });
});

test('a refused publication shows its reason', async () => {
  const refusal = buildErrorResponse(409, 'report_photos_missing', 'A photo is missing.');
  await renderReport(buildDraftReport(), { 'POST /reports/{id}/publish': refusal });
  await pressButton('Publish');
  await screen.findByText('Paul Renard');

  await pressButton('Confirm and publish');

  expect(await screen.findByText('A photo is missing.')).toBeOnTheScreen();
});

test('unticking a recipient of a published report removes them', async () => {
  const route = 'PUT /reports/{id}/recipients';
  const { server } = await renderReport(buildPublishedReport(), {
    [route]: buildPublishedReport(),
  });
  await pressButton('Recipients');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Hélène Garnier' }));
  await pressButton('Save');

  await screen.findByText('Recipients saved');
  expect(server.getRequests(route)[0].body).toEqual({ sharedWith: [] });
});

test('a recipient is offered neither recipients nor a revision', async () => {
  await renderReport(buildPublishedReport({ canManage: false }));

  await pressButton('More actions');

  await screen.findByText('Keep on this phone');
  expect(screen.queryByText('Recipients')).toBeNull();
  expect(screen.queryByText('Edit as a new revision')).toBeNull();
});

test('the share sheet gets the PDF under its file name', async () => {
  const { services } = await renderReport(
    buildPublishedReport({ fileName: '2027-0042-r1-silo.pdf' }),
  );
  await screen.findByTestId('pdf');

  await pressButton('Share');

  await waitFor(() =>
    expect(services.share.sharedFiles[0]?.path).toMatch(/\/2027-0042-r1-silo\.pdf$/),
  );
});

test('a superseded report leads to its next revision', async () => {
  const { navigations } = await renderReport(
    buildPublishedReport({ supersededAt: '2027-07-01T08:00:00Z', nextId: 'report-2' }),
  );

  await pressButton('Open the next revision');

  expect(navigations).toEqual([{ name: 'ReportDetail', params: { reportId: 'report-2' } }]);
});

test('revising opens the existing draft of the next revision', async () => {
  const { navigations } = await renderReport(buildPublishedReport({ nextId: 'report-2' }));

  await pressButton('More actions');
  await pressButton('Edit as a new revision');

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'ReportDetail', params: { reportId: 'report-2' } }]),
  );
});

test('a draft is deleted after a confirmation', async () => {
  const { server, isScreenOpen } = await renderReport(buildDraftReport(), {
    'DELETE /reports/{id}': undefined,
  });
  await pressButton('More actions');
  await pressButton('Delete draft');

  await pressButton('Delete');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(server.getRequests('DELETE /reports/{id}')).toHaveLength(1);
});

test('a PDF that the viewer cannot draw can still be shared', async () => {
  await renderReport(buildPublishedReport());

  fireEvent(await screen.findByTestId('pdf'), 'error', new Error('rendering failed'));

  expect(screen.getByText(/This PDF cannot be shown here/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
