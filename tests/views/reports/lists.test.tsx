import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportsScreen } from '../../../src/views/reports/ReportsScreen';
import { SiteDocumentsTab } from '../../../src/views/reports/SiteDocumentsTab';
import { buildPage, buildSite } from '../../support/builders';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/render';
import { buildDraftReport, buildPublishedReport } from '../../support/reports';

const attachment = {
  id: 'document-1',
  name: 'Roof plan',
  fileName: 'roof-plan.pdf',
  sizeBytes: 320_000,
  uploaderName: 'Claire Morel',
  canDelete: true,
  createdAt: '2027-06-15T10:00:00Z',
};

function renderDocumentsTab(site = buildSite(), documents = [attachment]) {
  return renderScreen(() => <SiteDocumentsTab siteId={site.id} />, {
    sites: [site],
    routes: {
      'GET /reports': buildPage([]),
      'GET /documents': buildPage(documents),
      'DELETE /documents/{id}': undefined,
    },
  });
}

test('the Drafts filter lists only drafts', async () => {
  const reports = [
    buildDraftReport({ title: 'Unfinished' }),
    buildPublishedReport({ id: 'report-2', title: 'Issued' }),
  ];
  await renderScreen(ReportsScreen, {
    routes: {
      'GET /reports': ({ query }) =>
        buildPage(reports.filter(({ state }) => state === (query.category ?? state))),
    },
  });
  await screen.findByText('Issued');

  fireEvent.press(screen.getByRole('radio', { name: 'Drafts' }));

  expect(await screen.findByText('Unfinished')).toBeOnTheScreen();
  expect(screen.queryByText('Issued')).toBeNull();
});

test('New report opens the builder on the chosen site', async () => {
  const site = buildSite({ name: 'Vienne silo' });
  const { navigations } = await renderScreen(ReportsScreen, {
    sites: [site],
    routes: { 'GET /reports': buildPage([]) },
  });

  await pressButton('New report');
  fireEvent.press(await screen.findByRole('radio', { name: 'Vienne silo' }));

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'ReportBuilder', params: { siteId: site.id } }]),
  );
});

test('a viewer gets the logbook and no way to add or delete', async () => {
  const site = buildSite({ permissions: { canEdit: false, canWork: false, canManage: false } });
  await renderDocumentsTab(site, [{ ...attachment, canDelete: false }]);

  await screen.findByText('Roof plan');

  expect(screen.getByText('Site logbook')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New report|Attach|Delete/ })).toBeNull();
});

test('a file over 25 MB is refused before it is sent', async () => {
  const { services } = await renderDocumentsTab();
  services.documentPicker.document = {
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    contents: Buffer.alloc(25_000_001),
  };

  await pressButton('Attach a PDF');

  expect(await screen.findByText(/larger than the limit of 25\sMB/)).toBeOnTheScreen();
});

test('a document leaves the list once its deletion is confirmed', async () => {
  const { server } = await renderDocumentsTab();
  await pressButton('Delete · Roof plan');
  server.setRoutes({ 'GET /documents': buildPage([]) });

  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByText('Roof plan')).toBeNull());
  expect(server.getRequests('DELETE /documents/{id}')).toHaveLength(1);
});
