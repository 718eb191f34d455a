import { createI18n } from '../../../src/locales/createI18n';
import { listDifferences } from '../../../src/store/queue/conflicts';
import { recordDefinitions } from '../../../src/store/records/kinds';
import { getFormatter } from '../../../src/utils/formatter';
import { describeField } from '../../../src/views/sync/conflict/describeField';
import { buildUser } from '../../support/builders';
import { buildVisitEdits } from '../../support/sync/inputs';

const { t } = createI18n('fr');

it.each(Object.values(buildVisitEdits()))('labels every field of a conflicting $kind', (edit) => {
  const record = recordDefinitions[edit.kind].applyWrite(edit, undefined, buildUser());
  const server = Object.fromEntries(
    recordDefinitions[edit.kind].editableFields.map((field) => [field, [{ key: 'spd' }]]),
  );

  const differences = listDifferences({ kind: edit.kind, local: record, server });

  const labels = differences.map(
    ({ name }) => describeField(record, name, t, getFormatter('fr'))[0],
  );
  expect(labels).toEqual(differences.map(() => expect.stringMatching(/^\p{Lu}/u)));
});

it('words a checklist item with its readings in the user’s language', () => {
  const measurements = [{ name: 'Regard nord', valueOhm: 10.8 }];
  const { input } = buildVisitEdits({
    defects: [],
    items: [{ key: 'earth_resistance', measurements }],
  }).inspection;

  const [, value] = describeField(input, 'earth_resistance', t, getFormatter('fr'));

  expect(value).toMatch(/^Regard nord 10,8\sΩ$/);
});
