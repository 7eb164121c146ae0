const GAP = 12;

/** A vertical range, as distances from the bottom of the screen. */
export interface VerticalRange {
  bottom: number;
  top: number;
}

/** The lowest offset within `bounds` at which a toast overlaps no excluded range, or the lowest of all if none fits. */
export function findToastOffset(
  toastHeight: number,
  bounds: VerticalRange,
  excludedRanges: VerticalRange[],
): number {
  const candidates = [bounds.bottom, ...excludedRanges.map(({ top }) => top)]
    .map((edge) => edge + GAP)
    .filter((offset) => offset >= bounds.bottom + GAP && offset + toastHeight <= bounds.top)
    .filter((offset) =>
      excludedRanges.every(({ bottom, top }) => offset >= top || offset + toastHeight <= bottom),
    );
  return candidates.length > 0 ? Math.min(...candidates) : bounds.bottom + GAP;
}
