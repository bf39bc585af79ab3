import removeAccents from 'remove-accents';

/** Folds case, accents and apostrophes, so that `lucja` matches Łucja and `o’fen` matches O'Fennwick. */
export function foldSearchText(text: string): string {
  return removeAccents(text.normalize('NFKD').replace(/[\u0300-\u036f]/g, ''))
    .toLowerCase()
    .replace(/['’‘ʼ`]/g, '');
}

export function getSearchTerms(query: string): string[] {
  return foldSearchText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the items whose text contains every term of `query`, in their original order. */
export function filterBySearch<Item>(items: readonly Item[], query: string, getText: (item: Item) => string): Item[] {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return [...items];
  return items.filter((item) => {
    const foldedText = foldSearchText(getText(item));
    return terms.every((term) => foldedText.includes(term));
  });
}
