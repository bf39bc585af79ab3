import { isNamedInRestriction } from '@bunkbell/core/arrivals/release-rules';
import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { namedCollectorFormSchema, otherCollectorFormSchema, type StayDetail } from '@bunkbell/core/arrivals/schemas';
import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import { FormSheet } from '../../components/accounts/FormSheet';
import {
  Avatar,
  Button,
  CardList,
  Checkbox,
  Column,
  FieldError,
  ListRow,
  Notice,
  RadioCard,
  Screen,
  Section,
  showToast,
  TextField,
} from '../../components/common';
import type { ScreenHeaderProps } from '../../components/common/ScreenHeader';
import { playHaptic } from '../../device/haptics';
import { useForm, type FieldBinding } from '../../hooks/useForm';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { StaySummary } from './StaySummary';

function ReleaseNotices({ stay }: { stay: StayDetail }) {
  const t = useStrings('arrivals');
  const note = stay.releaseRestriction;
  return (
    <>
      {note !== null && <Notice tone="danger" icon="hand-left" text={t('restriction.text', { note })} />}
      {stay.mustSeeMedic && <Notice tone="warning" icon="medkit" text={t('seeMedic')} />}
    </>
  );
}

function IdCheckbox({ stay, ...binding }: { stay: StayDetail } & FieldBinding<boolean>) {
  const t = useStrings('arrivals');
  return (
    <Checkbox label={t(stay.releaseRestriction ? 'checkOut.idCheckedWithNote' : 'checkOut.idChecked')} {...binding} />
  );
}

function OtherCollectorSheet({ stay, onClose }: { stay: StayDetail; onClose: () => void }) {
  const t = useStrings('arrivals');
  const checkOut = useApiMutation(arrivalsRoutes.checkOut);
  const form = useForm({
    schema: otherCollectorFormSchema,
    initialValues: { collectorName: '', reason: '', isIdChecked: false },
    onSubmit: ({ collectorName, reason }) => checkOut({ id: stay.id, collectorName, reason }).then(onClose),
  });
  const submitLabel = t('checkOut.submit', { name: stay.child.firstName });
  return (
    <FormSheet title={t('checkOut.someoneElse')} submitLabel={submitLabel} form={form} onClose={onClose}>
      <ReleaseNotices stay={stay} />
      <Notice text={t('checkOut.otherWarning')} />
      <TextField kind="name" label={t('checkOut.otherName')} {...form.bindField('collectorName')} />
      <TextField
        lineCount={2}
        label={t('checkOut.otherReason')}
        hint={t('checkOut.otherReasonHint')}
        {...form.bindField('reason')}
      />
      <IdCheckbox stay={stay} {...form.bindField('isIdChecked')} />
    </FormSheet>
  );
}

export function CheckOutForm({ stay, header }: { stay: StayDetail; header: ScreenHeaderProps }) {
  const t = useStrings('arrivals');
  const isCoordinator = useHasRole('coordinator');
  const checkOut = useApiMutation(arrivalsRoutes.checkOut);
  const [isOtherSheetOpen, setIsOtherSheetOpen] = useState(false);
  const form = useForm({
    schema: namedCollectorFormSchema,
    initialValues: { collectorId: '', isIdChecked: false },
    onSubmit: ({ collectorId }) => checkOut({ id: stay.id, collectorId }).then(() => playHaptic('success')),
  });
  const name = stay.child.firstName;
  const [restrictedCollectors, allowedCollectors] = partition(stay.collectors, (collector) =>
    isNamedInRestriction(collector.name, stay.releaseRestriction),
  );

  function chooseSomeoneElse(): void {
    if (isCoordinator) setIsOtherSheetOpen(true);
    else showToast(t('checkOut.askCoordinator', { name }), 'warning');
  }

  return (
    <Screen {...header} footer={<Button grow label={t('checkOut.submit', { name })} onPress={form.submitForm} />}>
      <StaySummary stay={stay}>
        <ReleaseNotices stay={stay} />
      </StaySummary>
      <Section title={t('checkOut.question')}>
        <FieldError message={form.bindField('collectorId').error} />
        <Column role="radiogroup" aria-label={t('checkOut.question')}>
          {allowedCollectors.map((collector) => (
            <RadioCard
              key={collector.id}
              leading={<Avatar name={collector.name} />}
              label={collector.name}
              description={collector.relationship ?? t('guardian')}
              isSelected={collector.id === form.values.collectorId}
              onSelect={() => form.setValues({ collectorId: collector.id })}
            />
          ))}
        </Column>
        <CardList>
          {restrictedCollectors.map((collector) => (
            <ListRow
              key={collector.id}
              icon="hand-left"
              tone="danger"
              title={collector.name}
              titleColor="danger"
              subtitle={t('checkOut.restricted')}
            />
          ))}
          <ListRow
            icon="help"
            tone="danger"
            title={t('checkOut.someoneElse')}
            subtitle={t(isCoordinator ? 'checkOut.needsReason' : 'checkOut.needsCoordinator')}
            onPress={chooseSomeoneElse}
          />
        </CardList>
        <IdCheckbox stay={stay} {...form.bindField('isIdChecked')} />
      </Section>
      {isOtherSheetOpen && <OtherCollectorSheet stay={stay} onClose={() => setIsOtherSheetOpen(false)} />}
    </Screen>
  );
}
