import { formatDateRange } from '@bunkbell/core/common/date-format';
import type { StatusMove } from '@bunkbell/core/registration/status';
import type { MailContent } from '../platform/mail/render-mail';

/** A status move, or the status that a parent's registration starts in. */
export type StatusEvent = StatusMove | 'submitted' | 'waitlisted';

interface MailSubject {
  childId: string;
  firstName: string;
  sessionName: string;
  startDate: string;
  endDate: string;
}

const MAIL_TEMPLATES: Record<StatusEvent, (child: string, session: string) => { subject: string; body: string }> = {
  submitted: (child, session) => ({
    subject: `We have ${child}’s registration for ${session}`,
    body: `Thank you. We’re holding a place for ${child}, and we’ll write again once we’ve reviewed the registration.`,
  }),
  waitlisted: (child, session) => ({
    subject: `${child} is on the waitlist for ${session}`,
    body: `${session} is full at the moment. Places go to the waitlist in order, and we’ll write as soon as ${child} has one. There is nothing to pay yet.`,
  }),
  accept: (child, session) => ({
    subject: `${child} has a place at ${session}`,
    body: `${child}’s registration is accepted. Before arrival, please check the medical details, the consents and the balance in the app.`,
  }),
  cancel: (child, session) => ({
    subject: `${child}’s registration for ${session} is cancelled`,
    body: `${child} is no longer registered for ${session}. Any charges for it have been credited to your balance.`,
  }),
  checkIn: (child, session) => ({
    subject: `${child} has arrived at ${session}`,
    body: `${child} is checked in and in our care.`,
  }),
  undoCheckIn: (child, session) => ({
    subject: `Correction: ${child} isn’t checked in at ${session} yet`,
    body: `We checked ${child} in by mistake, and have put that right. The place is still theirs. If you believe ${child} is with us, please call the camp now.`,
  }),
  checkOut: (child, session) => ({
    subject: `${child} has been collected from ${session}`,
    body: `${child} is checked out. If you didn’t expect this, please call the camp now.`,
  }),
};

export function composeStatusMail(event: StatusEvent, registration: MailSubject, note = ''): MailContent {
  const { childId, firstName, sessionName, startDate, endDate } = registration;
  const { subject, body } = MAIL_TEMPLATES[event](firstName, sessionName);
  return {
    subject,
    paragraphs: note ? [body, note] : [body],
    rows: [
      { label: 'Session', value: sessionName },
      { label: 'Dates', value: formatDateRange(startDate, endDate) },
    ],
    action: { label: `See ${firstName}’s details`, screenPath: `/child/${childId}` },
  };
}
