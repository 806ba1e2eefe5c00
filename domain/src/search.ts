/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '×': 'x',
  '⁄': '/',
};
const SPECIAL_LETTER = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/**
 * Drops case, accents and typographic variants. The server stores its result,
 * so a change here needs a migration that folds the stored text again.
 */
export function foldText(text: string): string {
  return text
    .replace(/[‘’‚‛′´`ʼ]/g, "'")
    .replace(/[“”„‟″«»]/g, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function searchWords(typed: string): string[] {
  return [...new Set(foldText(typed).split(' '))].filter(Boolean);
}

/** Whether text folded by `foldText` holds every one of the `searchWords`. */
export function matchesWords(
  folded: string,
  words: readonly string[],
): boolean {
  return words.every(word => folded.includes(word));
}
