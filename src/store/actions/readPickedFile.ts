import { InputError } from '@/domain/inputError';
import { describeFileError } from '@/locales/descriptions';

import type { StoreContext } from '../context';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export type PickResult<Content> =
  { status: 'read'; content: Content } | { status: 'failed'; reason: string } | { status: 'cancelled' };

/** Lets the student pick a file, and parses it. A file over the limit is refused before it is read. */
export async function readPickedFile<Content>(
  { services: { files }, logError }: StoreContext,
  maxMegabytes: number,
  parseBytes: (bytes: Uint8Array) => Content,
): Promise<PickResult<Content>> {
  try {
    const file = await files.pickFile();
    if (!file) return { status: 'cancelled' };
    if (file.byteCount > maxMegabytes * BYTES_PER_MEGABYTE)
      throw new InputError('tooLarge', String(maxMegabytes));
    return { status: 'read', content: parseBytes(await file.readBytes()) };
  } catch (error) {
    if (!(error instanceof InputError)) logError('readPickedFile', error);
    return { status: 'failed', reason: describeFileError(error) };
  }
}
