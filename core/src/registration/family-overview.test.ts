import { expect, test } from 'vitest';
import { findNextStay, getNextTask, listFeaturedRegistrations } from './family-overview';

const swimConsent = { key: 'swim', text: 'May swim', required: true };

function createRegistration({ session, ...fields } = {}) {
  return {
    id: 'first',
    status: 'accepted',
    consents: [],
    balanceMinor: 0,
    hasPendingPayment: false,
    session: { status: 'open', consents: [], startDate: '2031-07-05', endDate: '2031-07-11', ...session },
    ...fields,
  };
}

function createChild(registrationFields, fields) {
  return {
    isMedicalComplete: true,
    emergencyContacts: [{ name: 'Ruth Bell' }],
    registrations: [createRegistration(registrationFields)],
    ...fields,
  };
}

test('missing medical details come before an unpaid balance', () => {
  expect(getNextTask(createChild({ balanceMinor: 100 }, { isMedicalComplete: false }))).toEqual({ kind: 'medical' });
});

test('a consent whose wording has changed is asked for again', () => {
  const consents = [{ ...swimConsent, text: 'May paddle', granted: true }];

  const task = getNextTask(createChild({ consents, session: { consents: [swimConsent] } }));

  expect(task).toEqual({ kind: 'consents', registrationId: 'first' });
});

test('a withheld optional consent is not asked for again', () => {
  const consent = { ...swimConsent, required: false };

  const task = getNextTask(
    createChild({ consents: [{ ...consent, granted: false }], session: { consents: [consent] } }),
  );

  expect(task).toBeNull();
});

test('a balance with a payment processing is not a task', () => {
  expect(getNextTask(createChild({ balanceMinor: 100, hasPendingPayment: true }))).toBeNull();
});

test('a child whose last session has closed is invited to register', () => {
  expect(getNextTask(createChild({ session: { status: 'closed' } }))).toEqual({ kind: 'register' });
});

test('a past stay is featured beside a current one only while it is unpaid', () => {
  const registrations = [
    createRegistration({ id: 'paid', status: 'checkedOut' }),
    createRegistration({ id: 'unpaid', status: 'checkedOut', balanceMinor: 100 }),
    createRegistration({ id: 'current' }),
  ];

  expect(listFeaturedRegistrations({ registrations }).map(({ id }) => id)).toEqual(['unpaid', 'current']);
});

test('the next stay is the one with the soonest arrival or homecoming', () => {
  const atCamp = createRegistration({
    status: 'checkedIn',
    session: { startDate: '2031-06-28', endDate: '2031-07-19' },
  });
  const arriving = createRegistration({ session: { startDate: '2031-07-05' } });

  expect(findNextStay([atCamp, arriving])).toBe(arriving);
});
