import { listCountries } from '../countries';

test.each([
  ['CN', 'en', 'China'],
  ['GB', 'en', 'United Kingdom'],
  ['US', 'en', 'United States'],
  ['CN', 'de', 'China'],
  ['US', 'de', 'Vereinigte Staaten'],
  ['US', 'es', 'Estados Unidos'],
])('lists %s in %s as %s', (code, language, name) => {
  expect(listCountries(language)).toContainEqual({ code, name });
});

test('sorts a name with an umlaut by its base letter', () => {
  const names = listCountries('de').map(({ name }) => name);

  expect(names.indexOf('Österreich')).toBeLessThan(names.indexOf('Polen'));
});
