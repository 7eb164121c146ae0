import type { FocusBackground } from '../schema';

export const MAX_PHOTO_COUNT = 5;

export type BackgroundSource = Pick<FocusBackground, 'kind' | 'ref'>;

export function listPhotos(backgrounds: FocusBackground[]): FocusBackground[] {
  return backgrounds.filter(({ kind }) => kind === 'photo');
}

export function omitPhotos(backgrounds: FocusBackground[]): FocusBackground[] {
  return backgrounds.filter(({ kind }) => kind !== 'photo');
}

/** Selects the background, adding its row on first use. */
export function selectBackground(
  backgrounds: FocusBackground[],
  source: BackgroundSource,
  createId: () => string,
): FocusBackground[] {
  const rows = backgrounds.map((row) => ({
    ...row,
    selected: row.kind === source.kind && row.ref === source.ref,
  }));
  if (rows.some((row) => row.selected)) return rows;
  return [...rows, { id: createId(), kind: source.kind, ref: source.ref, selected: true }];
}

/** A backup holds no photos, so an import keeps the ones on this device. */
export function mergeLocalPhotos(imported: FocusBackground[], local: FocusBackground[]): FocusBackground[] {
  const photos = listPhotos(local);
  const builtins = omitPhotos(imported).filter(({ id }) => !photos.some((photo) => photo.id === id));
  const hasSelection = builtins.some((row) => row.selected);
  return [...builtins, ...photos.map((photo) => ({ ...photo, selected: photo.selected && !hasSelection }))];
}
