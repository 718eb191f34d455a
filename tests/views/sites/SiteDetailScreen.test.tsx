import { fireEvent, screen } from '@testing-library/react-native';

import { SiteDetailScreen } from '../../../src/views/sites/detail/SiteDetailScreen';
import { buildSite } from '../../support/builders';
import { renderScreen } from '../../support/render';

const ACTION_NAMES = ['Edit site', 'Share site', 'New study'];

async function renderDetail(overrides = {}, tab) {
  const site = buildSite(overrides);
  const context = await renderScreen(SiteDetailScreen, {
    params: { siteId: site.id, tab },
    sites: [site],
  });
  await screen.findByRole('tab', { name: 'Overview' });
  return { site, ...context };
}

function listOfferedActions() {
  return ACTION_NAMES.filter((name) => screen.queryByRole('button', { name }));
}

test('shows the last and next inspection dates', async () => {
  await renderDetail({ lastInspectionOn: '2026-05-14', nextInspectionOn: '2027-02-08' });

  expect(screen.getByText('14 May 2026')).toBeOnTheScreen();
  expect(screen.getByText('8 Feb 2027')).toBeOnTheScreen();
});

test('draws the alert radius on the map', async () => {
  await renderDetail({ alertRadiusKm: 8 });

  expect(screen.getByTestId('map').props.circles).toMatchObject([{ radiusM: 8000 }]);
});

test.each([
  ['admin', ACTION_NAMES, { canEdit: true, canWork: true, canManage: true }],
  ['customer', ['Edit site', 'Share site'], { canEdit: true, canWork: false, canManage: true }],
  ['professional', ['Edit site', 'New study'], { canEdit: true, canWork: true, canManage: false }],
  ['viewer', [], { canEdit: false, canWork: false, canManage: false }],
])('offers the %s the actions %j', async (role, expectedActions, permissions) => {
  await renderDetail({ role, permissions });

  expect(listOfferedActions()).toEqual(expectedActions);
});

test.each([
  ['Edit site', 'SiteEditor'],
  ['Share site', 'ShareSite'],
  ['New study', 'NewStudy'],
])('"%s" opens %s for the site', async (name, expectedRoute) => {
  const { site, navigations } = await renderDetail();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(navigations).toEqual([{ name: expectedRoute, params: { siteId: site.id } }]);
});

test('explains why a site beyond the plan limit offers no edit', async () => {
  await renderDetail({ isReadOnly: true });

  expect(screen.getByText('This site is read-only')).toBeOnTheScreen();
  expect(listOfferedActions()).toEqual(['Share site']);
});

test('leads to the editor when the site has no location', async () => {
  const { navigations } = await renderDetail({ lat: undefined, lng: undefined });

  fireEvent.press(screen.getByRole('button', { name: 'Set the location' }));

  expect(navigations).toMatchObject([{ name: 'SiteEditor' }]);
});

test('opens on the tab that the route names', async () => {
  await renderDetail({}, 'events');

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Events');
});

test('selects a tapped tab', async () => {
  await renderDetail();

  fireEvent.press(screen.getByRole('tab', { name: 'Team' }));

  expect(await screen.findByRole('tab', { name: 'Team', selected: true })).toBeOnTheScreen();
});

test('says that the site is gone when access ends while it is open', async () => {
  const { site, server, emitEvent } = await renderDetail();
  server.sites = [];

  emitEvent('site:changed', { id: site.id });

  expect(await screen.findByText('This site is no longer available')).toBeOnTheScreen();
});
