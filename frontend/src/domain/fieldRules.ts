import { z } from 'zod';
import { i18n } from '../i18n';
import { parseDecimalInput } from './decimalInput';
import { MAX_PRICE_CENTS, MAX_RESTAURANT_NAME_LENGTH, MAX_SERVICE_FEE_PCT } from './limits';

// Messages are functions, so that they use the language at the time of validation.

export const emailRule = z
  .string()
  .trim()
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, { error: () => i18n.t('common.validation.email') });

export const ipAddressRule = z
  .string()
  .trim()
  // The decimal keypad has a comma in many regions, and self-test pages print 192.168.001.050.
  .transform((text) => text.replaceAll(',', '.').replace(/\b0+(?=\d)/g, ''))
  .pipe(z.ipv4({ error: () => i18n.t('printer.network.invalidAddress') }));

export const restaurantNameRule = createTextRule(MAX_RESTAURANT_NAME_LENGTH, 2);

/** Converts a typed percentage with up to 2 decimals to a number. */
export const serviceFeeRule = z
  .string()
  .transform((text) => parseDecimalInput(text, 2))
  .pipe(
    z
      .number({ error: getServiceFeeMessage })
      .max(MAX_SERVICE_FEE_PCT * 100, { error: getServiceFeeMessage }),
  )
  .transform((basisPoints) => basisPoints / 100);

function getServiceFeeMessage(): string {
  return i18n.t('settings.fee.invalid', { max: MAX_SERVICE_FEE_PCT });
}

export function createTextRule(maxLength: number, minLength = 1): z.ZodString {
  const getTooShortMessage = (): string =>
    minLength === 1
      ? i18n.t('common.validation.required')
      : i18n.t('common.validation.tooShort', { minLength });
  return z
    .string()
    .trim()
    .min(minLength, { error: getTooShortMessage })
    .max(maxLength, { error: () => i18n.t('common.validation.tooLong', { maxLength }) });
}

/** Converts a typed price to cents. */
export function createPriceRule(currencyDecimals: number): z.ZodType<number, string> {
  const example = (12).toFixed(currencyDecimals);
  return z
    .string()
    .transform((text) => parseDecimalInput(text, currencyDecimals))
    .pipe(
      z
        .number({ error: () => i18n.t('common.validation.price', { example }) })
        .max(MAX_PRICE_CENTS, { error: () => i18n.t('common.validation.priceTooHigh') }),
    );
}
