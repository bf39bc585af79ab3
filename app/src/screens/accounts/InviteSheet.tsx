import { inviteSchema, rolesSchema, type Invitee } from '@bunkbell/core/accounts/inputs';
import { inviteeListSchema } from '@bunkbell/core/accounts/invitee-list';
import type { Role } from '@bunkbell/core/accounts/roles';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { useState } from 'react';
import * as z from 'zod';
import { FormSheet } from '../../components/accounts/FormSheet';
import { Button, Card, Segmented, Sheet, showToast, Text, TextField } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { RolesField } from './RolesField';

const MODES = ['one', 'several'] as const;

const inviteFormSchema = z.discriminatedUnion('mode', [
  inviteSchema.extend({ mode: z.literal('one') }),
  z.object({ mode: z.literal('several'), people: inviteeListSchema, roles: rolesSchema }),
]);

interface InviteSheetProps {
  invitee?: Invitee;
  initialRole?: Role;
  onClose: () => void;
}

export function InviteSheet({ invitee, initialRole, onClose }: InviteSheetProps) {
  const t = useStrings('accounts');
  const id = useClientId();
  const createInvite = useApiMutation(accountsRoutes.createInvite);
  const createInvites = useApiMutation(accountsRoutes.createInvites);
  const [partialResult, setPartialResult] = useState<{ invitedCount: number; skippedEmails: string[] }>();

  async function sendInvites(input: z.output<typeof inviteFormSchema>) {
    if (input.mode === 'several') return createInvites({ ...input, id });
    await createInvite({ ...input, id });
    return { invitedCount: 1, skippedEmails: [] };
  }

  const form = useForm({
    schema: inviteFormSchema,
    initialValues: {
      mode: 'one' as (typeof MODES)[number],
      name: invitee?.name ?? '',
      email: invitee?.email ?? '',
      people: '',
      roles: initialRole ? [initialRole] : [],
    },
    onSubmit: async (input) => {
      const result = await sendInvites(input);
      if (result.skippedEmails.length > 0) return setPartialResult(result);
      onClose();
      showToast(t('invite.sent', { count: result.invitedCount }));
    },
  });

  if (partialResult) {
    const { invitedCount, skippedEmails } = partialResult;
    return (
      <Sheet
        title={t('invite.sent', { count: invitedCount })}
        onClose={onClose}
        footer={<Button grow label={t('common:done')} onPress={onClose} />}
      >
        <Text color="softText">{t('invite.skipped', { count: skippedEmails.length })}</Text>
        <Card>
          <Text selectable>{skippedEmails.join('\n')}</Text>
        </Card>
      </Sheet>
    );
  }
  const isOnePerson = form.values.mode === 'one';
  return (
    <FormSheet
      title={t('invite.title')}
      submitLabel={t(isOnePerson ? 'invite.submitOne' : 'invite.submitSeveral')}
      form={form}
      onClose={onClose}
    >
      {!invitee && (
        <Segmented
          options={MODES.map((value) => ({ value, label: t(`invite.modes.${value}`) }))}
          {...form.bindField('mode')}
        />
      )}
      {isOnePerson ? (
        <>
          <TextField kind="name" label={t('fields.name')} {...form.bindField('name')} />
          <TextField kind="email" label={t('fields.email')} {...form.bindField('email')} />
        </>
      ) : (
        <TextField
          kind="name"
          lineCount={5}
          label={t('invite.list')}
          hint={t('invite.listHint')}
          placeholder={t('invite.listPlaceholder')}
          {...form.bindField('people')}
        />
      )}
      <RolesField {...form.bindField('roles')} />
    </FormSheet>
  );
}
