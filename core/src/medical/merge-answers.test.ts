import { expect, test } from 'vitest';
import { mergeAnswers } from './merge-answers';

const base = { allergies: ['Peanuts'], conditions: 'Asthma', medications: [], dietary: 'None', gpDetails: 'Dr Lee' };
const mergeEdits = (local, remote) => mergeAnswers(base, { ...base, ...local }, { ...base, ...remote });

test('allergies added on both sides are all kept', () => {
  const { allergies } = mergeEdits({ allergies: ['Peanuts', 'Eggs'] }, { allergies: ['Peanuts', 'Latex'] });

  expect(allergies).toEqual(['Peanuts', 'Latex', 'Eggs']);
});

test('"None" removes only the allergies that the editor saw', () => {
  expect(mergeEdits({ allergies: [] }, { allergies: ['Peanuts', 'Latex'] }).allergies).toEqual(['Latex']);
});

test('edits of different answers are combined', () => {
  expect(mergeEdits({ dietary: 'Halal' }, { gpDetails: 'Dr Roy' })).toMatchObject({
    dietary: 'Halal',
    gpDetails: 'Dr Roy',
  });
});

test('both edits of one text are kept', () => {
  expect(mergeEdits({ conditions: 'Eczema' }, { conditions: 'Migraine' }).conditions).toBe('Migraine\nEczema');
});
