import { listPeriodPresets } from '../periodPresets';

test('presets cover whole calendar months and years', () => {
  const presets = listPeriodPresets(new Date(2028, 2, 31));

  expect(presets.map(({ from, to }) => [from, to])).toEqual([
    ['2028-03-01', '2028-03-31'],
    ['2028-02-01', '2028-02-29'],
    ['2028-01-01', '2028-01-31'],
    ['2028-01-01', '2028-12-31'],
    ['2027-01-01', '2027-12-31'],
  ]);
});
