import { expect, test } from 'vitest';
import { readDate, detectDateOrder } from './birth-dates';

const settleColumn = (...texts: string[]) => detectDateOrder(texts.map((text) => ({ text, ...readDate(text) })));

test.each([
  '2016-03-04',
  '2016/3/4',
  '20160304',
  '2016-03-04T00:00:00.000Z',
  '2016-03-04 00:00:00',
  '2016年3月4日',
  '4 March 2016',
  '04-Mar-16',
  'Friday, March 4th, 2016',
  '4. März 2016',
  '42433',
])('%j is 4 March 2016 under either order', (text) => {
  expect(readDate(text)).toEqual({ dayFirst: '2016-03-04', monthFirst: '2016-03-04' });
});

test.each(['3/15', '15 March', 'March 2016', '2016', '31/02/2016', '29.02.2015', '9', '2016-03-03T23:00:00Z', ''])(
  '%j is no date',
  (text) => {
    expect(readDate(text)).toEqual({ dayFirst: null, monthFirst: null });
  },
);

test('one date that reads only one way settles the column', () => {
  expect(settleColumn('03/04/2016', '24.06.15')).toEqual({ order: 'dayFirst' });
});

test('a column whose dates all read both ways is a question', () => {
  expect(settleColumn('05/05/2017', '03/04/2016').question?.options.map(({ label }) => label)).toEqual([
    '3 April 2016',
    '4 March 2016',
  ]);
});

test('a column with dates in both orders is a question', () => {
  expect(settleColumn('24/06/2015', '06/24/2015', '03/04/2016').question).toBeDefined();
});
