import { screen } from '@testing-library/react-native';

import { SiteStudiesSection } from '../../../src/views/studies/SiteStudiesSection';
import { buildPage, buildSite } from '../../support/builders';
import { renderScreen } from '../../support/render';
import { buildEseCalculation, buildStudy } from '../../support/studies';

function renderSection(site, studies) {
  return renderScreen(() => <SiteStudiesSection siteId={site.id} />, {
    sites: [site],
    routes: { 'GET /studies': buildPage(studies) },
  });
}

test('a row shows the main result, and that the site has changed', async () => {
  const site = buildSite();

  await renderSection(site, [buildStudy(site, buildEseCalculation(), { hasSiteChanged: true })]);

  expect(await screen.findByText('Level II · Rp 54.5 m')).toBeOnTheScreen();
  expect(screen.getByText('Dimensions changed')).toBeOnTheScreen();
});

test('a site without studies names the next step', async () => {
  await renderSection(buildSite(), []);

  expect(await screen.findByText(/No studies yet. Tap “New study”/)).toBeOnTheScreen();
});

test('the customer of a site sees no studies and requests none', async () => {
  const site = buildSite({
    role: 'customer',
    permissions: { canEdit: true, canWork: false, canManage: true },
  });

  const { server } = await renderSection(site, []);

  expect(screen.queryByText('Studies')).not.toBeOnTheScreen();
  expect(server.getRequests('GET /studies')).toEqual([]);
});
