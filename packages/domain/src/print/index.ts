export const PRINT_SECTIONS = [
  'floorPlan',
  'tableLists',
  'doorList',
  'placeCards',
] as const;
export type PrintSection = (typeof PRINT_SECTIONS)[number];

export const PAPER_SIZES = ['A4', 'LETTER'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export type PrintResult = {
  fileName: string;
  base64: string;
  pageCount: number;
  /** Every text with characters that the font lacks, and how it was printed. */
  transliterations: {original: string; printed: string}[];
};
