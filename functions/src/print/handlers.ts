import type {printOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';
import {readPrintData} from './printData';

export const printHandlers: OperationHandlers<typeof printOperations> = {
  async printSeating({eventId, sections, paperSize}, {firestore}) {
    // Loaded on demand, to keep PDFKit out of the cold start of every other function.
    const {renderPrintout} = await import('./renderPrintout');
    return renderPrintout(
      await readPrintData(firestore, eventId),
      sections,
      paperSize,
    );
  },
};
