import { listCountries } from '../countries';

test.each([
  ['CN', 'China'],
  ['GB', 'United Kingdom'],
  ['US', 'United States'],
])('lists %s as %s', (code, name) => {
  expect(listCountries('en')).toContainEqual({ code, name });
});
