import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmountText, parseAmount } from './amount-text';

test.each([
  ['19.99', 'GBP', 1999],
  ['19,99', 'GBP', 1999],
  ['1.15', 'GBP', 115],
  ['20', 'GBP', 2000],
  ['20.', 'GBP', 2000],
  ['.5', 'GBP', 50],
  [' £1,250.00 ', 'GBP', 125_000],
  ['1,250', 'GBP', 125_000],
  ['1.250,50 €', 'EUR', 125_050],
  ['1\u202f250,50', 'EUR', 125_050],
  ['10,000', 'JPY', 10_000],
  ['１００００', 'JPY', 10_000],
  ['1.250', 'KWD', 1250],
  ['0,125', 'KWD', 125],
])('"%s" in %s is %i minor units', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each([
  ['', 'GBP'],
  ['.', 'GBP'],
  ['ten', 'GBP'],
  ['-5', 'GBP'],
  ['1e3', 'GBP'],
  ['19.999', 'GBP'],
  ['1,23,4', 'GBP'],
  ['19 99', 'GBP'],
  ['10.5', 'JPY'],
  ['1,250', 'KWD'],
])('"%s" in %s is refused', (text, currency) => {
  expect(parseAmount(text, currency)).toBeNull();
});

test('the reader’s locale decides whether a lone separator marks thousands', () => {
  expect(parseAmount('1.250', 'EUR', 'de-DE')).toBe(125_000);
  expect(parseAmount('1,250', 'EUR', 'de-DE')).toBeNull();
});

test('a formatted amount parses back unchanged in every currency and locale', () => {
  const property = fc.property(
    fc.nat(1_000_000_000),
    fc.constantFrom('JPY', 'GBP', 'KWD'),
    fc.constantFrom('en-GB', 'de-DE', 'fr-FR'),
    (amountMinor, currency, locale) => {
      expect(parseAmount(formatAmountText(amountMinor, currency, locale), currency, locale)).toBe(amountMinor);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 1000 });
});
