import { isNil } from 'es-toolkit';
import { z } from 'zod';

import { withoutSpaces } from '../text/spaces';

/** A whole number of hundredths, so that sums are exact. */
export type Money = number;

// prettier-ignore
export const currencyNames = {
  GBP: 'Pound sterling', EUR: 'Euro', USD: 'US dollar', AED: 'UAE dirham', AUD: 'Australian dollar',
  CAD: 'Canadian dollar', CHF: 'Swiss franc', DKK: 'Danish krone', HKD: 'Hong Kong dollar',
  INR: 'Indian rupee', JPY: 'Japanese yen', NOK: 'Norwegian krone', NZD: 'New Zealand dollar',
  QAR: 'Qatari riyal', SAR: 'Saudi riyal', SEK: 'Swedish krona', SGD: 'Singapore dollar',
  ZAR: 'South African rand',
};

export type Currency = keyof typeof currencyNames;

export const currencies = Object.keys(currencyNames) as Currency[];

const signs: Partial<Record<Currency, string>> = {
  GBP: '£',
  EUR: '€',
  USD: '$',
  INR: '₹',
  JPY: '¥',
};

export const moneySchema = z.number().max(1e11, 'That is too large').int().min(0);

/** Reads "1,850.50" digit by digit. A comma must mark thousands, so "12,50" is refused and not misread. */
export const typedMoneySchema = z
  .string()
  .overwrite((typed) => withoutSpaces(typed).replace(/^[£€$₹¥]/, ''))
  .regex(/^((\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?)?$/, 'Enter an amount such as 1850 or 1,850.50')
  .transform((text) => {
    const [units, hundredths = ''] = text.replaceAll(',', '').split('.');
    return units ? Number(units + hundredths.padEnd(2, '0')) : null;
  })
  .pipe(moneySchema.nullable());

/** "1,850" or "1,850.50", as it would be typed. */
export function moneyAsTyped(amount: Money | null | undefined): string {
  if (isNil(amount)) return '';
  const hundredths = amount % 100;
  const units = ((amount - hundredths) / 100).toLocaleString('en-GB');
  return hundredths === 0 ? units : `${units}.${String(hundredths).padStart(2, '0')}`;
}

export const formatMoney = (amount: Money, currency: Currency): string =>
  `${signs[currency] ?? `${currency}\u00a0`}${moneyAsTyped(amount)}`;
