import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatQrText, parseQrText } from './band-content';
import { applyBandChanges, findWriteRefusal, isReadingRecognised } from './band-rules';

const ZARA = '11111111-1111-4111-8111-11111111111a';
const BEN = '22222222-2222-4222-8222-22222222222b';
const REVOKED = { revokedAt: '2027-07-06T09:00:00.000Z' };
const BLANK_TAG = { childId: null, isReadOnly: false };

const createBand = (fields) => ({ id: '04AA', childId: ZARA, kind: 'tag', locked: false, revokedAt: null, ...fields });
const createChange = (bandId, action, hour) => ({ bandId, action, childId: ZARA, at: `2027-07-05T${hour}:00:00.000Z` });

test.each([
  ['locked', 'is locked for another child', { childId: ZARA, isReadOnly: true }, createBand({ locked: true })],
  ['assigned', 'was wiped while its UID is linked to another child', BLANK_TAG, createBand()],
  ['revoked', 'was this child’s and was replaced', BLANK_TAG, createBand({ childId: BEN, ...REVOKED })],
  [
    'locked',
    'is already locked for this child',
    { childId: BEN, isReadOnly: true },
    createBand({ childId: BEN, locked: true }),
  ],
  [
    undefined,
    'is written but not locked for this child',
    { childId: BEN, isReadOnly: false },
    createBand({ childId: BEN }),
  ],
])('the refusal is %s for a tag that %s', (expectedRefusal, _name, tag, band) => {
  expect(findWriteRefusal(BEN, tag, band)).toBe(expectedRefusal);
});

test.each([
  [true, 'whose content and link agree', ZARA, createBand()],
  [false, 'rewritten with another child’s id', BEN, createBand()],
  [false, 'that holds a child’s id under an unknown UID', ZARA, undefined],
  [false, 'that was replaced', ZARA, createBand(REVOKED)],
])('recognition is %s for a band %s', (expectedResult, _name, childId, band) => {
  expect(isReadingRecognised({ bandId: '04AA', childId }, band)).toBe(expectedResult);
});

test('a printed band’s text reads back as its id and its child', () => {
  const qrText = formatQrText({ id: 'QR0123456789ABCDEF', childId: ZARA });

  expect(parseQrText(qrText)).toEqual({ bandId: 'QR0123456789ABCDEF', childId: ZARA });
});

test('a QR code cannot stand in for an NFC tag', () => {
  expect(parseQrText(`04A224B2C35E80:${ZARA}`).childId).toBeNull();
});

test('of tags written on several phones, the latest stays active in any arrival order', () => {
  const changes = [
    createChange('04AA', 'locked', 10),
    createChange('04CC', 'locked', 11),
    createChange('04BB', 'written', 12),
  ];

  fc.assert(
    fc.property(fc.shuffledSubarray([...changes, ...changes], { minLength: 6 }), (shuffledChanges) => {
      const bands = shuffledChanges.reduce((currentBands, change) => applyBandChanges(currentBands, [change]), []);
      expect(bands.filter((band) => band.revokedAt === null)).toMatchObject([{ id: '04BB' }]);
    }),
  );
});

test('revoking a child’s newest tag does not bring back the one it replaced', () => {
  const changes = [
    createChange('04AA', 'locked', 10),
    createChange('04BB', 'locked', 11),
    createChange('04BB', 'revoked', 12),
  ];

  expect(applyBandChanges([], changes).filter((band) => band.revokedAt === null)).toEqual([]);
});
