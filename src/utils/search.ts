/** Lowercases `text` and removes its accents, ligatures, hyphens and apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[-'’]/g, ' ');
}

/** Splits `query` into folded words. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns the items whose text contains every word of `query`, ignoring accents and case. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return items;
  }
  return items.filter((item) => {
    const foldedText = foldText(getText(item));
    return terms.every((term) => foldedText.includes(term));
  });
}
