import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { releaseRestrictionSchema, type StayDetail } from '@bunkbell/core/arrivals/schemas';
import { useState } from 'react';
import { FormSheet } from '../../components/accounts/FormSheet';
import { Avatar, CardList, joinDetails, ListRow, Section, TextField } from '../../components/common';
import { CallButton } from '../../components/rollcall/CallButton';
import { useForm } from '../../hooks/useForm';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';

function RestrictionSheet({ stay, onClose }: { stay: StayDetail; onClose: () => void }) {
  const t = useStrings('arrivals');
  const setRestriction = useApiMutation(arrivalsRoutes.setReleaseRestriction);
  const form = useForm({
    schema: releaseRestrictionSchema,
    initialValues: { note: stay.releaseRestriction ?? '' },
    onSubmit: (fields) => setRestriction({ ...fields, id: stay.child.id }).then(onClose),
  });
  return (
    <FormSheet title={t('restriction.title')} submitLabel={t('common:save')} form={form} onClose={onClose}>
      <TextField
        lineCount={4}
        label={t('restriction.field')}
        hint={t('restriction.hint')}
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}

export function CollectorsSection({ stay }: { stay: StayDetail }) {
  const t = useStrings('arrivals');
  const isCoordinator = useHasRole('coordinator');
  const [isEditing, setIsEditing] = useState(false);
  const hasRestriction = stay.releaseRestriction !== null;
  return (
    <Section title={t('stay.collectors')}>
      <CardList>
        {stay.collectors.map(({ id, name, relationship, phone }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(relationship ?? t('guardian'), phone)}
            controls={<CallButton person={{ name, phone }} />}
          />
        ))}
        {(isCoordinator || hasRestriction) && (
          <ListRow
            icon="hand-left"
            tone={hasRestriction ? 'danger' : 'brand'}
            title={t('restriction.title')}
            subtitle={stay.releaseRestriction ?? t('restriction.none')}
            onPress={isCoordinator ? () => setIsEditing(true) : undefined}
          />
        )}
      </CardList>
      {isEditing && <RestrictionSheet stay={stay} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
