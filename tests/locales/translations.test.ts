import { createI18n } from '../../src/locales/createI18n';
import { en } from '../../src/locales/en';
import { es } from '../../src/locales/es';
import { fr } from '../../src/locales/fr';
import { pt } from '../../src/locales/pt';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(texts) {
  return [...new Set([...texts.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

// A singular form may spell out its count ("one site"), so `count` is not compared there.
function listPlaceholders(key, text) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
  const isCountOptional = /_(zero|one)$/.test(key);
  return [...new Set(names)].filter((name) => !(isCountOptional && name === 'count')).sort();
}

const englishTexts = new Map(flattenTexts(en));

describe.each([
  ['en', en, ['one', 'other']],
  ['fr', fr, ['one', 'many', 'other']],
  ['es', es, ['one', 'many', 'other']],
  ['pt', pt, ['one', 'many', 'other']],
])('%s', (_language, tree, pluralCategories) => {
  const texts = new Map(flattenTexts(tree));

  test('has the same keys as English', () => {
    expect(listBaseKeys(texts)).toEqual(listBaseKeys(englishTexts));
  });

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has every plural form', () => {
    const missingKeys = [...englishTexts]
      .filter(
        ([key, text]) =>
          key.endsWith('_one') || (key.endsWith('_other') && text.includes('{{count')),
      )
      .flatMap(([key]) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      )
      .filter((key) => !texts.has(key));

    expect(missingKeys).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText =
        englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return listPlaceholders(key, text).join() !== listPlaceholders(key, englishText ?? '').join();
    });

    expect(mismatches).toEqual([]);
  });
});

test.each([
  ['en', 0, 'other'],
  ['fr', 0, 'one'],
  ['fr', 1.5, 'one'],
  ['es', 1_000_000, 'many'],
  ['pt', 0, 'other'],
])('%s gives a count of %d the plural form "%s"', (language, count, expectedForm) => {
  const i18n = createI18n(language);
  i18n.addResources(i18n.language, 'translation', {
    form_one: 'one',
    form_many: 'many',
    form_other: 'other',
  });

  expect(i18n.t('form', { count })).toBe(expectedForm);
});

test('translates to European Portuguese after a change to "pt"', async () => {
  const i18n = createI18n('en');

  await i18n.changeLanguage('pt');

  expect(i18n.t('common.actions.share')).toBe('Partilhar');
});
