import { InputError } from '../inputError';
import { requireCalendarStart } from './parseComponents';

const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

/** Enough to tell a calendar from an archive, a web page or a photo. */
const SIGNATURE_BYTE_COUNT = 1024;

function isLineBreak(byte: number | undefined): boolean {
  return byte === LINE_FEED || byte === CARRIAGE_RETURN;
}

function unfoldBytes(bytes: Uint8Array): Uint8Array {
  const unfolded = new Uint8Array(bytes.length);
  let length = 0;
  bytes.forEach((byte, index) => {
    if ((byte === SPACE || byte === TAB) && isLineBreak(bytes[index - 1])) {
      while (isLineBreak(unfolded[length - 1])) length -= 1;
    } else {
      unfolded[length] = byte;
      length += 1;
    }
  });
  return unfolded.subarray(0, length);
}

/** Exporters fold lines by byte count, also inside a character, so the bytes are unfolded before decoding. */
export function decodeCalendar(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(unfoldBytes(bytes));
  } catch {
    requireCalendarStart(new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTE_COUNT)));
    throw new InputError('invalidEncoding');
  }
}
