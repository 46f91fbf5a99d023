const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
// Keeps Latin letters, digits, gender signs, kana with voicing and length marks, and kanji.
const IGNORED_CHARACTERS = /[^a-z0-9♀♂\u3041-\u3096\u3099\u309a\u30fc\u3400-\u9fff]/g;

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
