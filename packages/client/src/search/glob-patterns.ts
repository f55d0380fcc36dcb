/** Brackets make a wildcard of SQLite's GLOB literal. */
export function escapeGlobPattern(text: string): string {
  return text.replace(/[*?[]/g, '[$&]');
}

/** Returns a GLOB pattern that matches `text` in any case. `COLLATE NOCASE` folds only ASCII letters. */
export function buildCaseInsensitivePattern(text: string): string {
  return Array.from(text, (character) => {
    // The upper case of a letter such as ß has two characters, which a character class cannot match.
    const variants = [character.toLowerCase(), character.toUpperCase()].filter(
      (variant) => variant !== character && variant.length === character.length,
    );
    return variants.length > 0 ? `[${character}${variants.join('')}]` : escapeGlobPattern(character);
  }).join('');
}
