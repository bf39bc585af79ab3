import * as z from 'zod';
import { inviteeSchema, MAX_INVITES_PER_REQUEST } from './inputs';

const SEPARATORS = /[\s,;<>"“”()[\]]+/;
const listedInviteeSchema = inviteeSchema.partial({ name: true });

/** With one email, the line's other words are the name. With several, each takes the words before it. */
function readLine(line: string): { email: string; name?: string }[] {
  const words = line.split(SEPARATORS).filter((word) => /\p{L}/u.test(word));
  const emailIndexes = words.flatMap((word, index) => (word.includes('@') ? [index] : []));
  if (emailIndexes.length === 0) return words.length > 0 ? [{ email: '' }] : [];
  return emailIndexes.map((emailIndex, entryIndex) => {
    const entry = emailIndexes.length === 1 ? words : words.slice((emailIndexes[entryIndex - 1] ?? -1) + 1, emailIndex);
    const name = entry.filter((word) => !word.includes('@')).join(' ');
    return { email: (words[emailIndex] ?? '').replace(/^mailto:/i, ''), name: name || undefined };
  });
}

/** Reads a list pasted from a spreadsheet or a mail's To line. An error names the first line that cannot be read. */
export const inviteeListSchema = z
  .string()
  .transform((text, context) =>
    text.split(/\r\n?|\n/).flatMap((line, lineIndex) => {
      const { data: invitees, error } = z.array(listedInviteeSchema).safeParse(readLine(line));
      if (error) context.addIssue(`Line ${lineIndex + 1}: ${error.issues[0]?.message}`);
      return invitees ?? [];
    }),
  )
  .refine((invitees) => invitees.length > 0, 'Add at least one email address')
  .refine(
    (invitees) => invitees.length <= MAX_INVITES_PER_REQUEST,
    `Invite up to ${MAX_INVITES_PER_REQUEST} people at a time`,
  );
