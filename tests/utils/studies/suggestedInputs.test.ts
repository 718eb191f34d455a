import { findLatestLevel, suggestInputs } from '../../../src/utils/studies/suggestedInputs';
import { buildSite } from '../../support/builders';

const levelStudy = {
  kind: 'level',
  level: 'III',
  flashDensity: 2.5,
  inputs: { thunderstormDays: 25, flashDensitySource: 'Keraunic map' },
};

function buildRiskStudy(lpsClass, isTolerable) {
  return { kind: 'risk', isTolerable, inputs: { lpsClass } };
}

test.each([
  ['is not lowered by a later design', { kind: 'ese', level: 'IV' }, 'III'],
  ['skips a study that requires no protection', { kind: 'level', level: 'none' }, 'III'],
  ['is the class that made a risk tolerable', buildRiskStudy('I_framework', true), 'I'],
  ['skips a risk that is still too high', buildRiskStudy('IV', false), 'III'],
])('the latest level %s', (_description, study, expectedLevel) => {
  expect(findLatestLevel([study, levelStudy])).toBe(expectedLevel);
});

test('the latest level is that of a design when the site was not assessed', () => {
  expect(findLatestLevel([{ kind: 'ese', level: 'II' }])).toBe('II');
});

test('the strictest level is suggested when no study has one', () => {
  expect(suggestInputs(buildSite(), []).level).toBe('I');
});

test('Ng has no default', () => {
  expect(suggestInputs(buildSite(), []).flashDensity).toBeUndefined();
});

test('Ng and its source come from the latest study', () => {
  expect(suggestInputs(buildSite(), [levelStudy])).toMatchObject(levelStudy.inputs);
});

test('a different Ng on the site does not inherit the source of a study', () => {
  const suggested = suggestInputs(buildSite({ flashDensity: 4 }), [levelStudy]);

  expect(suggested.flashDensity).toBe(4);
  expect(suggested.flashDensitySource).toBeUndefined();
});
