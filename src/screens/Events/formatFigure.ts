/** Null for a `count` that has not loaded, which must not read as zero. */
export function formatFigure(count: number | null | undefined): string | null {
  return count?.toLocaleString('en-GB') ?? null;
}
