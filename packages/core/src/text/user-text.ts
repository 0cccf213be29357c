import * as z from 'zod';

// PostgreSQL refuses NUL and lone surrogates; the direction overrides would garble neighbouring text.
const UNPRINTABLE =
  /[\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]|(?![\t\n\r])\p{Cc}/gu;

export function tidyParagraphs(text: string): string {
  return text
    .replace(UNPRINTABLE, '')
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .trim();
}

export function tidyLine(text: string): string {
  return tidyParagraphs(text).replace(/\s+/g, ' ');
}

/** One line as people type or paste it. Every free-text field goes through this or `paragraphsSchema`. */
export function lineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(tidyLine).max(maxLength);
}

export function paragraphsSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(tidyParagraphs).max(maxLength);
}

/** Equal for texts that differ only in case, compatibility forms or invisible characters. */
export function foldCase(text: string): string {
  return tidyLine(
    text.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '')
  )
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .normalize('NFKC');
}

// Letters whose stroke or ligature Unicode does not decompose.
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Like `foldCase`, and also blind to accents and the kind of apostrophe. */
export function foldForSearch(text: string): string {
  return foldCase(text.replace(/[‘’‛ʼʻ`´′]/g, "'"))
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[łøđðħæœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}
