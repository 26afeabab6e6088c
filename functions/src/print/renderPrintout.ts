import {buildFileName} from '@foyer/domain/files';
import {
  PRINT_SECTIONS,
  type PaperSize,
  type PrintResult,
  type PrintSection,
} from '@foyer/domain/print';
import {RefusalError} from '@foyer/domain/refusals';
import {drawDoorList} from './drawDoorList';
import {drawFloorPlan} from './drawFloorPlan';
import {drawPlaceCards} from './drawPlaceCards';
import {drawTableLists} from './drawTableLists';
import type {PrintData} from './printData';
import {PrintDocument} from './PrintDocument';

/** A section with no content adds no page. */
const SECTION_RENDERERS = {
  floorPlan: drawFloorPlan,
  tableLists: drawTableLists,
  doorList: drawDoorList,
  placeCards: drawPlaceCards,
};

export async function renderPrintout(
  data: PrintData,
  sections: readonly PrintSection[],
  paperSize: PaperSize,
): Promise<PrintResult> {
  const document = new PrintDocument(data.event, paperSize);
  for (const section of PRINT_SECTIONS.filter(name =>
    sections.includes(name),
  )) {
    SECTION_RENDERERS[section](document, data);
  }
  if (document.pageCount === 0) {
    throw new RefusalError('nothing_to_print');
  }
  return {
    fileName: buildFileName(`${data.event.title} printout`, 'pdf'),
    base64: (await document.finish()).toString('base64'),
    pageCount: document.pageCount,
    transliterations: Array.from(
      document.transliterator.transliterations,
      ([original, printed]) => ({original, printed}),
    ),
  };
}
