import { screen, waitFor } from '@testing-library/react-native';
import { DeleteSiteButton } from '../../../src/views/accounts/DeleteSiteButton';
import { buildSite } from '../../support/builders';
import { buildErrorResponse } from '../../support/fakeServer';
import { renderScreen } from '../../support/render';
import { pressButton } from '../../support/interactions';

const parties = {
  ownerId: 'customer',
  ownerName: 'Hélène Garnier',
  companyId: 'company',
  companyName: 'Rhône Foudre',
};

function renderButton(site, reply = undefined) {
  return renderScreen(() => <DeleteSiteButton siteId={site.id} />, {
    sites: [site],
    routes: { 'DELETE /sites/{id}': reply },
  });
}

it.each([
  ['Delete the site', {}, /installations, studies, inspections.* are erased for everyone/],
  ['Stop managing this site', { ...parties, role: 'admin' }, /Hélène Garnier keeps the site/],
  ['Remove from my account', { ...parties, role: 'customer' }, /Rhône Foudre keeps the site/],
])('says what "%s" does before it is confirmed', async (label, overrides, expectedMessage) => {
  const { server } = await renderButton(buildSite(overrides));

  await pressButton(label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.getRequests('DELETE /sites/{id}')).toEqual([]);
});

it('returns to Home once the site is deleted', async () => {
  const { navigations } = await renderButton(buildSite());

  await pressButton('Delete the site');
  await pressButton('Delete');

  await waitFor(() => expect(navigations).toEqual([{ name: 'Tabs', params: { screen: 'Home' } }]));
});

it('stays on the site and shows the error when the deletion fails', async () => {
  const { navigations } = await renderButton(
    buildSite(),
    buildErrorResponse(403, 'forbidden', 'Not allowed.'),
  );

  await pressButton('Delete the site');
  await pressButton('Delete');

  expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
  expect(navigations).toEqual([]);
});
