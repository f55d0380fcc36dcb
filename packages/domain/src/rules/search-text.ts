import { replaceInvalidCharacters } from '../records/field-schemas.ts';

// Marks on other scripts distinguish letters (й and и, バ and ハ), so only those after a Latin letter are removed.
const LATIN_ACCENT_PATTERN = /([a-z])[\u0300-\u036f]+/g;

/** Letters that Unicode does not decompose, and lower-case forms that depend on the position in a word. */
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', ß: 'ss', ς: 'σ' };
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Folds case, Latin accents and character width. Punctuation stays literal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(LATIN_ACCENT_PATTERN, '$1')
    .normalize('NFC');
}

/** Returns the normalized words of a query. A text matches when it contains every one. */
export function getSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(replaceInvalidCharacters(query)).match(/\S+/g))];
}

/** Returns 14 for the query `#14` or `14`, and null for a query that is not just a number. */
export function parseIssueNumber(query: string): number | null {
  const digits = /^#?(\d{1,15})$/.exec(normalizeSearchText(query).trim())?.[1];
  return digits ? Number(digits) : null;
}
