const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
// White space and ASCII, Latin-1, general and Japanese punctuation, with the katakana middle dot.
const IGNORED_CHARACTERS =
  /[\s!-/:-@[-`{-\u00bf\u00d7\u2000-\u206f\u3000-\u3004\u3008-\u303f\u30fb]/g;

/** Removes case, accents, character width, kana script, punctuation and spaces from `text`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    .replace(KATAKANA, character =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC');
}

/** Splits `query` at white space into normalized terms, all of which a match must contain. */
export function parseSearchTerms(query: string): string[] {
  return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}
