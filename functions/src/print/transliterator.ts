import anyAscii from 'any-ascii';
import {openRegularFont} from './fonts';

const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const EMOJI = /\p{Emoji}/u;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;

export interface Transliterator {
  /** Returns `text` on one line, with each character that the font lacks replaced by Latin letters. */
  toPrintableText(text: string): string;
  /** Maps every text that needed a replacement to its printed form. */
  transliterations: Map<string, string>;
}

export function createTransliterator(): Transliterator {
  const font = openRegularFont();
  const transliterations = new Map<string, string>();

  function toPrintableCharacter(character: string): string {
    if (font.hasGlyphForCodePoint(character.codePointAt(0)!)) {
      return character;
    }
    return EMOJI.test(character) ? '' : anyAscii(character);
  }

  function toPrintableText(text: string): string {
    const normalizedText = text
      .normalize('NFC')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(WHITESPACE_AND_CONTROLS, ' ');
    const printableText = Array.from(normalizedText, toPrintableCharacter).join(
      '',
    );
    if (printableText === normalizedText) {
      return printableText;
    }
    const replacement = printableText.trim() || '?';
    transliterations.set(text, replacement);
    return replacement;
  }

  return {toPrintableText, transliterations};
}
