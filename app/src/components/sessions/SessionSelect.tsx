import type { Session } from '@bunkbell/core/sessions/schemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { joinDetails, SelectField } from '../common';
import type { FieldProps } from '../common/Field';

interface SessionSelectProps extends Partial<FieldProps> {
  sessions: readonly Pick<Session, 'id' | 'name' | 'startDate' | 'endDate'>[];
  value: string | null;
  onChange: (sessionId: string) => void;
}

export function SessionSelect({ sessions, ...fieldProps }: SessionSelectProps) {
  const t = useStrings('common');
  const { formatDateRange, getToday } = useFormatters();
  const currentYear = getToday().slice(0, 4);
  const options = sessions.map(({ id, name, startDate, endDate }) => {
    const yearSuffix = endDate.startsWith(currentYear) ? '' : ` ${endDate.slice(0, 4)}`;
    return { value: id, label: joinDetails(name, formatDateRange(startDate, endDate) + yearSuffix) };
  });
  return <SelectField label={t('session')} icon="calendar-outline" options={options} {...fieldProps} />;
}
