import { InputError } from '@/domain/inputError';
import { describeFileError } from '@/formatting/descriptions';
import type { FileService } from '@/services/files/FileService';

import type { StoreContext } from '../context';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export type PickResult<Content> =
  { status: 'read'; content: Content } | { status: 'failed'; reason: string } | { status: 'cancelled' };

/** Describes `error` for the student. An error that is not the input's fault is logged. */
export function toFailure({ logError }: StoreContext, operation: string, error: unknown): PickResult<never> {
  if (!(error instanceof InputError)) logError(operation, error);
  return { status: 'failed', reason: describeFileError(error) };
}

/** Gets a file, by default from the picker, and parses it. A file over the limit is refused before it is read. */
export async function readPickedFile<Content>(
  context: StoreContext,
  maxMegabytes: number,
  parseBytes: (bytes: Uint8Array) => Content,
  getFile: FileService['pickFile'] = () => context.services.files.pickFile(),
): Promise<PickResult<Content>> {
  try {
    const file = await getFile();
    if (!file) return { status: 'cancelled' };
    if (file.byteCount > maxMegabytes * BYTES_PER_MEGABYTE)
      throw new InputError('tooLarge', String(maxMegabytes));
    return { status: 'read', content: parseBytes(await file.readBytes()) };
  } catch (error) {
    return toFailure(context, 'readPickedFile', error);
  }
}
