import { expect, test } from 'vitest';
import { inviteeListSchema } from './invitee-list';

const INES = { name: 'Inés Díaz', email: 'ines@example.org' };

test.each([
  'Inés Díaz, ines@example.org',
  'Inés Díaz <Ines@Example.org>',
  '"Inés Díaz" <ines@example.org>;',
  'ines@example.org\tInés\tDíaz',
  '\r\n  1. Inés Díaz – mailto:ines@example.org  \r\n\r\n',
])('%j reads as one named invitee', (text) => {
  expect(inviteeListSchema.parse(text)).toEqual([INES]);
});

test('a mail’s To line reads as several invitees', () => {
  expect(inviteeListSchema.parse('Inés Díaz <ines@example.org>; sam@example.org, Jo <jo@example.org>')).toEqual([
    INES,
    { email: 'sam@example.org' },
    { name: 'Jo', email: 'jo@example.org' },
  ]);
});

test.each(['Sam Reid', 'Sam Reid, sam@example'])('the unreadable line %j is named by its number', (line) => {
  const { error } = inviteeListSchema.safeParse(`ines@example.org\n\n${line}`);

  expect(error?.issues[0]?.message).toBe('Line 3: Enter an email address like name@example.org');
});
