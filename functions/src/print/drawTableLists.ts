import {formatCount} from '@foyer/domain/model';
import {formatAnswer, getActiveQuestions} from '@foyer/domain/questions';
import {drawList, LIST_STYLES, type Cell} from './drawList';
import {listOccupants, type Occupant, type PrintData} from './printData';
import type {PrintDocument} from './PrintDocument';

/** A party's own answers appear beside its first person. */
function buildAnswerCell(
  {transliterator: {toPrintableText}}: PrintDocument,
  {event}: PrintData,
  {guest, personIndex}: Occupant,
): Cell {
  return event.questions.flatMap(question => {
    const value = guest.answers[question.id]?.[personIndex];
    return value && !question.isArchived
      ? [
          {
            text: `${toPrintableText(question.label).replace(/[^?:]$/, '$&:')} ${toPrintableText(formatAnswer(question, value))}`,
            style: LIST_STYLES.secondary,
          },
        ]
      : [];
  });
}

export function drawTableLists(document: PrintDocument, data: PrintData): void {
  if (data.tables.length === 0) {
    return;
  }
  const groups = data.tables.map(table => {
    const occupants = listOccupants(data, table);
    return {
      heading: table.label,
      summary: `${occupants.filter(Boolean).length} of ${formatCount(table.seatCount, 'seat')}`,
      rows: occupants.map((occupant, seatIndex): Cell[] => [
        [{text: `${seatIndex + 1}`, style: LIST_STYLES.secondary}],
        [
          occupant
            ? {
                text: document.getOccupantName(occupant),
                style: LIST_STYLES.primary,
              }
            : {text: 'Free', style: LIST_STYLES.secondary},
        ],
        occupant ? buildAnswerCell(document, data, occupant) : [],
      ]),
    };
  });
  const hasQuestions = getActiveQuestions(data.event.questions).length > 0;
  drawList(document, {
    title: 'Tables',
    columnShares: hasQuestions ? [0.05, 0.38, 0.57] : [0.05, 0.95],
    groups,
    keepsGroupsTogether: true,
  });
}
