import * as z from 'zod';

const DECIMAL_NUMBER = /^-?(\d{1,9}([.,]\d*)?|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const DIGIT = /\p{Nd}/u;
const ARABIC_SYMBOLS: Record<string, string> = { '٫': '.', '،': ',' };

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

function toAsciiNumber(text: string): string {
  return [...text]
    .map((character) =>
      DIGIT.test(character) ? getDigitValue(character) : (ARABIC_SYMBOLS[character] ?? character),
    )
    .join('');
}

/** A number typed in any script, with a decimal point or comma. "1,000" has two readings and is rejected. */
export const decimalTextSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .overwrite(toAsciiNumber)
  .regex(DECIMAL_NUMBER, 'numberInvalid')
  .refine((text) => !THOUSANDS_OR_DECIMAL_COMMA.test(text), 'numberAmbiguous')
  .transform((text) => Number(text.replace(',', '.')));

export const percentTextSchema = z
  .string()
  .transform((text) => text.replace(/^\s*[%٪％]|[%٪％]\s*$/, ''))
  .pipe(decimalTextSchema);

/** Rounds the decimal value, half up by default. `toFixed` removes binary error, as in 28.749999999999996. */
export function roundToTenth(value: number, roundToInteger: (value: number) => number = Math.round): number {
  return roundToInteger(Number((value * 10).toFixed(8))) / 10;
}
