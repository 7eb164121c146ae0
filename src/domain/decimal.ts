import * as z from 'zod';

const DECIMAL_NUMBER = /^-?(\d{1,9}([.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL_COMMA = /^[1-9]\d{0,2},\d{3}$/;

/** A typed number with a decimal point or comma. "1,000" has two readings and is rejected. */
export const decimalTextSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(DECIMAL_NUMBER, 'numberInvalid')
  .refine((text) => !THOUSANDS_OR_DECIMAL_COMMA.test(text), 'numberAmbiguous')
  .transform((text) => Number(text.replace(',', '.')));

export const percentTextSchema = z
  .string()
  .transform((text) => text.replace(/%\s*$/, ''))
  .pipe(decimalTextSchema);

/** Rounds half up on the decimal value. `toPrecision` removes binary error, as in 28.749999999999996. */
export function roundToTenth(value: number): number {
  return Math.round(Number((value * 10).toPrecision(12))) / 10;
}
