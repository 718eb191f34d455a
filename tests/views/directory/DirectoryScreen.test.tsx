import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DirectoryScreen } from '../../../src/views/directory/DirectoryScreen';
import { buildPage } from '../../support/builders';
import { buildDirectoryEntry, COUNTRY_ROUTES } from '../../support/messaging';
import { renderScreen } from '../../support/render';

async function renderDirectory(params) {
  const search = ({ query }) =>
    buildPage(query.query === 'unknown' ? [] : [buildDirectoryEntry({ id: 'company' })]);
  const result = await renderScreen(DirectoryScreen, {
    params,
    routes: { ...COUNTRY_ROUTES, 'GET /directory': search },
  });
  await screen.findByText('Cimes Paratonnerres');
  return result;
}

it('searches with every filter', async () => {
  const { server } = await renderDirectory({ skill: 'repair' });

  fireEvent.changeText(screen.getByLabelText('Search by name'), ' cimes ');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Region' }));
  fireEvent.changeText(screen.getByLabelText('Search by region'), 'aragon');
  fireEvent.press(screen.getByRole('button', { name: 'Country' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Spain' }));

  const expectedQuery = { query: 'cimes', region: 'aragon', country: 'ES', skill: 'repair' };
  await waitFor(() =>
    expect(server.getRequests('GET /directory').at(-1).query).toEqual(expectedQuery),
  );
});

it('offers to clear the filters when nothing matches', async () => {
  await renderDirectory();
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'unknown');

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Cimes Paratonnerres')).toBeVisible();
});

it('keeps the last results, with their time, when the phone goes offline', async () => {
  const { setAirplaneMode } = await renderDirectory();

  await setAirplaneMode(true);

  expect(screen.getByText(/^Offline – last data at \d/)).toBeVisible();
  expect(screen.getByText('Cimes Paratonnerres')).toBeVisible();
});

it('passes the site and the skill on to the profile', async () => {
  const { navigations } = await renderDirectory({ siteId: 'site', skill: 'repair' });

  fireEvent.press(screen.getByText('Cimes Paratonnerres'));

  expect(navigations).toEqual([
    { name: 'DirectoryProfile', params: { companyId: 'company', siteId: 'site', skill: 'repair' } },
  ]);
});
