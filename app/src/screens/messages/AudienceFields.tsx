import { groupRoutes } from '@bunkbell/core/allocation/group-routes';
import { AUDIENCE_KINDS, type AudienceKind, type AudienceSummary } from '@bunkbell/core/messages/schemas';
import { PersonPicker } from '../../components/accounts/PersonPicker';
import { Checkbox, Field, Notice, Segmented, SelectField } from '../../components/common';
import { SessionSelect } from '../../components/sessions/SessionSelect';
import type { Form } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useApiQuery } from '../../services/api-hooks';
import { useSessions } from '../../services/sessions';
import type { DraftValues } from './message-draft';

function GroupSelect({ form, sessionId }: { form: Form<DraftValues>; sessionId: string }) {
  const t = useStrings('messages');
  const groups = useApiQuery(groupRoutes.listGroups, { sessionId }).data?.items;
  return (
    <SelectField
      hidesLabel
      label={t('audience.group')}
      icon="people-outline"
      hint={groups?.length === 0 ? t('compose.noGroups') : undefined}
      options={(groups ?? []).map(({ id, name }) => ({ value: id, label: name }))}
      {...form.bindField('audience.id')}
    />
  );
}

export function AudienceFields({ form, summary }: { form: Form<DraftValues>; summary?: AudienceSummary }) {
  const t = useStrings('messages');
  const sessions = useSessions().data ?? [];
  const { sessionId } = form.values;
  const { kind, includesWaitlist } = form.values.audience;
  const waitlistCount = sessions.find(({ id }) => id === sessionId)?.waitlistCount ?? 0;
  const audienceIdField = form.bindField('audience.id');
  const showsGroups = kind === 'group' && sessionId !== null;

  function changeAudience(newKind: AudienceKind, newSessionId: string | null): void {
    const id = newKind === 'session' ? newSessionId : null;
    form.setValues({ sessionId: newSessionId, audience: { kind: newKind, id, includesWaitlist: false } });
  }

  return (
    <Field label={t('compose.to')}>
      <Segmented
        options={AUDIENCE_KINDS.map((value) => ({ value, label: t(`audience.${value}`) }))}
        value={kind}
        onChange={(newKind) => newKind !== kind && changeAudience(newKind, sessionId)}
      />
      {(kind === 'session' || kind === 'group') && (
        <SessionSelect
          hidesLabel
          sessions={sessions}
          value={sessionId}
          error={showsGroups ? undefined : audienceIdField.error}
          onChange={(newSessionId) => changeAudience(kind, newSessionId)}
        />
      )}
      {showsGroups && <GroupSelect form={form} sessionId={sessionId} />}
      {kind === 'family' && <PersonPicker hidesLabel role="parent" label={t('audience.family')} {...audienceIdField} />}
      {kind === 'session' && (waitlistCount > 0 || includesWaitlist) && (
        <Checkbox
          label={t('compose.includeWaitlist')}
          description={t('compose.waitingCount', { count: waitlistCount })}
          {...form.bindField('audience.includesWaitlist')}
        />
      )}
      {summary?.parentCount === 0 && (
        <Notice text={t(kind === 'all' ? 'compose.noParents' : 'compose.emptyAudience')} />
      )}
    </Field>
  );
}
