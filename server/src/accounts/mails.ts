import { hasKnownName } from '@bunkbell/core/accounts/schemas';
import type { MailContent } from '../platform/mail/render-mail';
import { INVITE_LIFETIME_DAYS } from './links';

export function composeInviteMail(
  user: { name: string; email: string; roles: string[] },
  organisationName: string,
  screenPath: string,
): MailContent {
  const purpose = user.roles.every((role) => role === 'parent')
    ? 'register your children, pay, and hear from the team'
    : 'join the team and help run the camp';
  return {
    subject: `You’re invited to ${organisationName}`,
    paragraphs: [
      hasKnownName(user) ? `Hello ${user.name},` : 'Hello,',
      `${organisationName} has invited you to Bunkbell. Choose a password to ${purpose}.`,
    ],
    action: { label: 'Accept the invite', screenPath },
    footnote: `The link works once, for ${INVITE_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  };
}

export function composeResetMail(screenPath: string): MailContent {
  return {
    subject: 'Reset your Bunkbell password',
    paragraphs: ['Someone asked to reset the password for this email address.'],
    action: { label: 'Choose a new password', screenPath },
    footnote: 'The link works once, for an hour. If you didn’t ask for it, ignore this email: nothing has changed.',
  };
}

export const PASSWORD_CHANGED_MAIL: MailContent = {
  subject: 'Your Bunkbell password was changed',
  paragraphs: [
    'Your password has been changed, and your other devices have been signed out.',
    'If this wasn’t you, choose “Forgot password” on the sign-in screen now, and tell the camp.',
  ],
};

export function composeGuardianLinkedMail(childName: string, guardianName: string, adminName: string): MailContent {
  return {
    subject: `${guardianName} is now a guardian of ${childName}`,
    paragraphs: [
      `${adminName} has linked ${guardianName} to ${childName} as a guardian.`,
      'A guardian can see and change the child’s details and medical details, pay, read messages and collect the child.',
      'If this isn’t right, contact the camp straight away.',
    ],
  };
}
