import { SERVICE_TIME } from '../../test/factories';
import { formatElapsedTime } from './calls';

it.each([
  { elapsedMs: -3000, expectedText: '0:00' },
  { elapsedMs: 59_999, expectedText: '0:59' },
  { elapsedMs: 65_000, expectedText: '1:05' },
  { elapsedMs: 4_500_000, expectedText: '75:00' },
])('formats $elapsedMs ms as $expectedText', ({ elapsedMs, expectedText }) => {
  expect(formatElapsedTime(SERVICE_TIME, Date.parse(SERVICE_TIME) + elapsedMs)).toBe(expectedText);
});
