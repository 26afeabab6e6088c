import {buffer} from 'node:stream/consumers';
import {LIGHT_COLOURS} from '@foyer/domain/brand';
import type {Event} from '@foyer/domain/model';
import type {PaperSize} from '@foyer/domain/print';
import type {Bounds} from '@foyer/domain/seating';
import {formatDate} from '@foyer/domain/time';
import PDFDocument from 'pdfkit';
import {FONT_PATHS} from './fonts';
import type {Occupant} from './printData';
import {createTransliterator} from './transliterator';

/** All lengths are PDF points. */
const PAGE_MARGIN = 44;
const HEADER_HEIGHT = 56;
const FITTING_STEP = 0.92;

export type TextStyle = {
  size: number;
  font?: keyof typeof FONT_PATHS;
  colour?: string;
  align?: 'left' | 'center' | 'right';
};
type TextBox = Omit<Bounds, 'height'>;

/** A PDF whose text methods transliterate, so that no caller can print a missing glyph. */
export class PrintDocument {
  readonly pdf: PDFKit.PDFDocument;
  readonly transliterator = createTransliterator();
  private readonly event: Event;
  private readonly paperSize: PaperSize;
  pageCount = 0;

  constructor(event: Event, paperSize: PaperSize) {
    this.event = event;
    this.paperSize = paperSize;
    this.pdf = new PDFDocument({
      autoFirstPage: false,
      font: FONT_PATHS.regular,
      lang: 'en',
      info: {Title: event.title, Creator: 'Foyer'},
    });
  }

  addBlankPage(layout: 'portrait' | 'landscape' = 'portrait'): void {
    this.pdf.addPage({size: this.paperSize, layout, margin: 0});
    this.pageCount += 1;
  }

  /** Returns the area below the header. */
  addTitledPage(title: string, layout?: 'portrait' | 'landscape'): Bounds {
    this.addBlankPage(layout);
    const {event, pdf} = this;
    const box = {x: PAGE_MARGIN, width: pdf.page.width - 2 * PAGE_MARGIN};
    const caption = {size: 9, colour: LIGHT_COLOURS.textSecondary};
    const subtitle = `${this.transliterator.toPrintableText(event.title)} · ${formatDate(event.startAt, event.timeZone)}`;
    this.drawText(
      title,
      {...box, y: PAGE_MARGIN - 8},
      {size: 20, font: 'semibold'},
    );
    this.drawText(subtitle, {...box, y: PAGE_MARGIN + 19}, caption);
    this.drawText(
      `${this.pageCount}`,
      {...box, y: pdf.page.height - PAGE_MARGIN + 10},
      {...caption, align: 'right'},
    );
    return {
      ...box,
      y: PAGE_MARGIN + HEADER_HEIGHT,
      height: pdf.page.height - 2 * PAGE_MARGIN - HEADER_HEIGHT,
    };
  }

  getOccupantName({guest, personIndex}: Occupant): string {
    const name =
      personIndex === 0 ? guest.name : guest.companionNames[personIndex - 1];
    const {toPrintableText} = this.transliterator;
    return name
      ? toPrintableText(name)
      : `Guest of ${toPrintableText(guest.name)}`;
  }

  measureHeight(text: string, width: number, style: TextStyle): number {
    return this.selectFont(style).heightOfString(
      this.transliterator.toPrintableText(text),
      {width},
    );
  }

  drawText(text: string, {x, y, width}: TextBox, style: TextStyle): void {
    this.selectFont(style)
      .fillColor(style.colour ?? LIGHT_COLOURS.text)
      // Without a height, PDFKit starts a new page for text below the page's edge in a scaled plan's coordinates.
      .text(this.transliterator.toPrintableText(text), x, y, {
        width,
        height: Infinity,
        align: style.align,
      });
  }

  /** Centres `text` in `box`, and shrinks it until it fits without a word being split. */
  drawFittedText(text: string, box: Bounds, style: TextStyle): void {
    const words = this.transliterator.toPrintableText(text).split(/(?<=[ -])/);
    const fittedStyle: TextStyle = {...style, align: 'center'};
    const isOverflowing = () =>
      this.measureHeight(text, box.width, fittedStyle) > box.height ||
      (fittedStyle.size > style.size / 2 &&
        words.some(word => this.pdf.widthOfString(word) > box.width));
    while (isOverflowing()) {
      fittedStyle.size *= FITTING_STEP;
    }
    const y =
      box.y +
      (box.height - this.measureHeight(text, box.width, fittedStyle)) / 2;
    this.drawText(text, {...box, y}, fittedStyle);
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }

  private selectFont({font = 'regular', size}: TextStyle) {
    return this.pdf.font(FONT_PATHS[font]).fontSize(size);
  }
}
