import { getDefaultPageFormat } from './pageFormats';

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['BR', 'a4'],
  [null, 'a4'],
])('the default page format of region %s is %s', (regionCode, expectedFormat) => {
  expect(getDefaultPageFormat(regionCode)).toBe(expectedFormat);
});
