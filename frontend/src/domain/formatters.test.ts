import { buildRestaurant, SERVICE_TIME } from '../../test/factories';
import { getFormatters } from './formatters';

it.each([
  ['en-US', 'USD', 2, '$12,345.67'],
  ['pt-BR', 'BRL', 2, 'R$\u00a012.345,67'],
  ['en-US', 'JPY', 0, '¥1,234,567'],
])('formats an amount for %s in %s', (locale, currency, currencyDecimals, expectedText) => {
  const { formatMoney } = getFormatters(buildRestaurant({ currency, currencyDecimals }), locale);

  expect(formatMoney(1234567)).toBe(expectedText);
});

it("formats a time in the restaurant's time zone", () => {
  const { formatTime } = getFormatters(buildRestaurant({ timeZone: 'Europe/Paris' }), 'fr-FR');

  expect(formatTime(SERVICE_TIME)).toBe('21:00');
});

it("uses the phone's time zone if it lacks the restaurant's", () => {
  const expectedTime = new Date(SERVICE_TIME).toLocaleTimeString('fr-FR', { timeStyle: 'short' });

  const { formatTime } = getFormatters(buildRestaurant({ timeZone: 'Europe/Unknown' }), 'fr-FR');

  expect(formatTime(SERVICE_TIME)).toBe(expectedTime);
});
