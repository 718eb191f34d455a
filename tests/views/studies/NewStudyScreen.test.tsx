import { NewStudyScreen } from '../../../src/views/studies/NewStudyScreen';
import { buildCustomer, buildSite, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render';
import { pressByRole } from '../../support/interactions';

const params = { siteId: buildSite().id };

test('a kind of study opens its editor', async () => {
  const { navigations } = await renderScreen(NewStudyScreen, { params });

  await pressByRole('button', /Risk assessment/);

  expect(navigations).toEqual([{ name: 'StudyEditor', params: { ...params, kind: 'risk' } }]);
});

test('a kind of study opens Subscription with the reason when the plan lacks studies', async () => {
  const user = buildUser({ planId: 'free', plan: buildCustomer().plan });
  const { navigations } = await renderScreen(NewStudyScreen, { params, user });

  await pressByRole('button', /Risk assessment/);

  expect(navigations).toEqual([
    { name: 'Subscription', params: { reason: 'Studies are part of the professional plans.' } },
  ]);
});
