/** Compares numbers by value, so that Birch 2 sorts before Birch 10. */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
