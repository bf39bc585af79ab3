import { StyleSheet } from 'react-native';
import { CardList, Checkbox, Column, DateField, TimeField } from '../../components/common';
import type { Form } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { SPACING } from '../../theme/tokens';
import type { DraftValues } from './message-draft';

export function ScheduleFields({ form }: { form: Form<DraftValues> }) {
  const t = useStrings('messages');
  const { getToday } = useFormatters();
  return (
    <CardList>
      <Checkbox
        label={t('compose.sendLater')}
        description={t('compose.sendLaterHint')}
        {...form.bindField('isScheduled')}
      />
      {form.values.isScheduled && (
        <Column style={styles.fields}>
          <DateField label={t('compose.date')} minDate={getToday()} {...form.bindField('schedule.date')} />
          <TimeField label={t('compose.time')} {...form.bindField('schedule.time')} />
        </Column>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: SPACING.lg } });
