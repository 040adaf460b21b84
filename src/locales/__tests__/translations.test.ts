import { translations } from '..';

/** Returns `{ 'common.elapsed.days.other': ['{{count}}'], … }`, with one entry per plural form. */
function listPlaceholders(tree, prefix = '') {
  const entries = Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, (value.match(/\{+\w+\}+/g) ?? []).sort()]]
      : Object.entries(listPlaceholders(value, `${prefix}${name}.`)),
  );
  return Object.fromEntries(entries);
}

const { en, ...otherTranslations } = translations;
const englishPlaceholders = listPlaceholders(en);

describe.each(Object.keys(otherTranslations))('%s', (language) => {
  const placeholders = listPlaceholders(translations[language]);

  test('has the same keys and plural forms as English', () => {
    expect(Object.keys(placeholders).sort()).toEqual(
      Object.keys(englishPlaceholders).sort(),
    );
  });

  test('has the same placeholders as English', () => {
    expect(placeholders).toEqual(englishPlaceholders);
  });
});
