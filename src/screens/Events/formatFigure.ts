/** A figure that has not loaded is a dash, never a misleading zero. */
export function formatFigure(count: number | null | undefined): string {
  return count?.toLocaleString('en-GB') ?? '–';
}
