import type { Restaurant } from '../api/types';

export interface Formatters {
  formatMoney(cents: number): string;
  formatPercent(percent: number): string;
  /** The time of day in the restaurant's time zone. */
  formatTime(instant: string | number): string;
  formatDateTime(instant: string | number): string;
  /** `day` has the form YYYY-MM-DD. */
  formatDay(day: string): string;
}

type FormatSettings = Pick<Restaurant, 'currency' | 'currencyDecimals' | 'timeZone'>;

type OptionalText = string | false | null | undefined;

// Constructing an Intl formatter is slow on Hermes.
const formattersByKey = new Map<string, Formatters>();

export function getFormatters(settings: FormatSettings, locale: string): Formatters {
  const key = [locale, settings.currency, settings.timeZone].join();
  const formatters = formattersByKey.get(key) ?? createFormatters(settings, locale);
  formattersByKey.set(key, formatters);
  return formatters;
}

/** Returns false if Intl rejects `settings`, as an old phone does for a recent time zone. */
export function canFormatWith({ currency, timeZone }: FormatSettings, locale: string): boolean {
  try {
    new Intl.NumberFormat(locale, { style: 'currency', currency });
    new Intl.DateTimeFormat(locale, { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Joins the present parts of a detail line, as in "Medium rare · Seat 1". */
export function joinDetails(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the present parts of an accessibility label, as in "T4, calling". */
export function joinLabelParts(parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

function createFormatters(settings: FormatSettings, locale: string): Formatters {
  const { currency, currencyDecimals } = settings;
  // A phone that lacks the restaurant's zone is in the restaurant, so its own has the same time.
  const timeZone = canFormatWith(settings, locale) ? settings.timeZone : undefined;
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyDecimals,
    maximumFractionDigits: currencyDecimals,
  });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 2,
  });
  const timeOptions = { hour: 'numeric', minute: '2-digit', timeZone } as const;
  const timeFormat = new Intl.DateTimeFormat(locale, timeOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...timeOptions,
    day: 'numeric',
    month: 'short',
  });
  // Date parses a day without a time as midnight in UTC.
  const dayFormat = new Intl.DateTimeFormat(locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  return {
    formatMoney: (cents) => moneyFormat.format(cents / 10 ** currencyDecimals),
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatTime: (instant) => timeFormat.format(new Date(instant)),
    formatDateTime: (instant) => dateTimeFormat.format(new Date(instant)),
    formatDay: (day) => dayFormat.format(new Date(day)),
  };
}
