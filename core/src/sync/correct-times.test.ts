import { expect, test } from 'vitest';
import { getTimeCorrections } from './correct-times';

const toInstant = (time) => `2027-07-10T${time}:00.000Z`;

function correctTimes(times, arrivalTime, sentTime) {
  const instants = times.map(toInstant);
  const corrections = getTimeCorrections(instants, toInstant(arrivalTime), toInstant(sentTime));
  return instants.map((instant) => corrections.get(instant) ?? instant);
}

test('a future time is shifted by the sender’s clock error, and a past one is kept', () => {
  expect(correctTimes(['09:00', '15:00'], '10:10', '15:10')).toEqual([toInstant('09:00'), toInstant('10:00')]);
});

test('a slow sender’s clock never moves a time past its arrival', () => {
  expect(correctTimes(['15:00'], '10:10', '08:00')).toEqual([toInstant('10:10')]);
});

test.each([
  ['both are capped at arrival', ['15:00', '15:01'], '10:11'],
  ['only the later one is shifted', ['10:10', '10:12'], '10:21'],
])('two times keep their order when %s', (_description, times, sentTime) => {
  const [first, second] = correctTimes(times, '10:11', sentTime);
  expect(first < second).toBe(true);
});
