import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StudyDetailScreen } from '../../../src/views/studies/StudyDetailScreen';
import { buildSite } from '../../support/builders';
import { renderScreen } from '../../support/render';
import { pressByRole } from '../../support/interactions';
import { buildEseCalculation, buildStudy } from '../../support/studies';

const site = buildSite();
const study = buildStudy(site, buildEseCalculation(), { name: 'North roof' });

async function renderDetail(overrides = {}) {
  const rendered = await renderScreen(StudyDetailScreen, {
    sites: [site],
    params: { studyId: study.id },
    routes: { 'GET /studies/{id}': { ...study, ...overrides }, 'DELETE /studies/{id}': undefined },
  });
  await screen.findByText('North roof');
  return rendered;
}

test('an ESE design names its own standard and never IEC 62305', async () => {
  await renderDetail();

  expect(screen.getByText('NF C 17-102:2011')).toBeOnTheScreen();
  expect(screen.queryByText(/62305/)).not.toBeOnTheScreen();
});

test('a study is flagged when the site has changed', async () => {
  await renderDetail({ hasSiteChanged: true });

  expect(
    screen.getByText('The site’s dimensions have changed since this study.'),
  ).toBeOnTheScreen();
});

test.each([
  ['Duplicate', 'StudyEditor', { siteId: site.id, kind: 'ese', sourceStudyId: study.id }],
  ['Create report', 'ReportBuilder', { siteId: site.id, sourceId: study.id }],
])('"%s" opens %s for the study', async (label, name, params) => {
  const { navigations } = await renderDetail();

  await pressByRole('button', label);

  expect(navigations).toEqual([{ name, params }]);
});

test('a study is deleted after a confirmation that names it', async () => {
  const { server, isScreenOpen } = await renderDetail();

  await pressByRole('button', 'Delete study');
  await screen.findByText('Delete “North roof”?');
  await pressByRole('button', 'Delete');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(server.getRequests('DELETE /studies/{id}')).toHaveLength(1);
});

test('a study offers no deletion to someone who may not delete it', async () => {
  await renderDetail({ canDelete: false });

  expect(screen.queryByRole('button', { name: 'Delete study' })).not.toBeOnTheScreen();
});

test('two taps queue the installation of a design once', async () => {
  const { stores, setAirplaneMode } = await renderDetail();
  setAirplaneMode(true);
  const button = screen.getByRole('button', { name: 'Create 1 installation' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(
    await screen.findByText('The site has 1 installation from this design.'),
  ).toBeOnTheScreen();
  expect(stores.queue.store.getState().operations).toHaveLength(1);
});
