import { createI18n } from '../../../src/locales/createI18n';
import { en } from '../../../src/locales/en';
import { getFormatter } from '../../../src/utils/formatter';
import { CATEGORIES } from '../../../src/utils/studies/categories';
import { createCornerValues } from '../../../src/utils/studies/eseForm';
import { createPresetInputs } from '../../../src/utils/studies/riskPresets';
import { findUnusedName } from '../../../src/utils/studies/sharedFields';
import { createStudyValues, definitionSchema } from '../../../src/utils/studies/studyForm';
import { buildSite } from '../../support/builders';
import { ESE_INPUTS } from '../../support/studies';

const format = getFormatter('fr');
const { t } = createI18n('fr');
const dimensions = { lengthM: 12.125, widthM: 1250, heightM: 6.5 };
const { lines, zones } = createPresetInputs('hospital', t);
const riskInputs = {
  ...dimensions,
  flashDensity: 1.25,
  locationFactor: 0.5,
  protrusionHeightM: 20,
  lpsClass: 'II',
  entranceSpdLevel: 'I',
  coordinatedSpdLevel: 'I_enhanced',
  lines: [
    lines[0],
    { ...lines[1], shielding: 'unbonded', adjacentStructure: { ...dimensions, locationFactor: 2 } },
  ],
  zones: [{ ...zones[0], shieldMeshWidthM: 0.5 }, zones[2]],
};

function createDuplicateValues(kind, inputs) {
  return createStudyValues(
    { kind, site: buildSite(), studies: [], source: { kind, inputs } },
    format,
    t,
  );
}

test.each([
  ['level', { ...dimensions, thunderstormDays: 25, locationFactor: 0.25, contents: 'high_value' }],
  [
    'conventional',
    {
      ...dimensions,
      level: 'II',
      rodHeightM: 2.5,
      soilResistivityOhmM: 1500,
      separationMaterial: 'masonry',
    },
  ],
  [
    'ese',
    {
      ...ESE_INPUTS,
      isRadiusReduced: true,
      points: [{ name: 'Vent', lat: 45.668, lng: 4.902, elevationM: -1.125 }],
    },
  ],
  ['risk', riskInputs],
])('a duplicated %s study parses back to the same inputs', (kind, inputs) => {
  expect(definitionSchema.parse(createDuplicateValues(kind, inputs))).toMatchObject({
    kind,
    inputs,
  });
});

test('a duplicate of a design without a position moves to the position of its site', () => {
  const origin = { lat: 0, lng: 0, isGeoreferenced: false };
  const values = createDuplicateValues('ese', {
    ...ESE_INPUTS,
    origin,
    masts: [{ ...ESE_INPUTS.masts[0], lat: 0, lng: 0 }],
  });

  const { lat, lng } = buildSite();
  expect(definitionSchema.parse(values).inputs.masts[0]).toMatchObject({ lat, lng });
});

test('an adjacent structure is omitted once its switch is off', () => {
  const values = createDuplicateValues('risk', riskInputs);

  values.inputs.lines[1].hasAdjacentStructure = false;

  expect(definitionSchema.parse(values).inputs.lines[1]).not.toHaveProperty('adjacentStructure');
});

test.each(Object.entries(CATEGORIES))('each choice of %s has a text', (category, values) => {
  expect(Object.keys(en.studies.categories[category].options)).toEqual(values);
});

test('a rotation of 90° moves the north-west corner to the north-east', () => {
  const [corner] = createCornerValues({ lengthM: 40, widthM: 15, rotationDeg: 90 }, format, t);

  expect(corner).toMatchObject({ eastM: '7,5', northM: '20' });
});

test('a new item takes the first unused number', () => {
  const items = [{ name: 'Rod 1' }, { name: 'Rod 3' }];

  expect(findUnusedName(items, (number) => `Rod ${number}`)).toBe('Rod 2');
});
