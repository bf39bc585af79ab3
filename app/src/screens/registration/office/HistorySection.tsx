import type { RegistrationDetail } from '@bunkbell/core/registration/office-schemas';
import { CardList, ListRow, Section, Text } from '../../../components/common';
import { RegistrationStatusPill } from '../../../components/registration/RegistrationStatusPill';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';

export function HistorySection({ history }: Pick<RegistrationDetail, 'history'>) {
  const t = useStrings('registration');
  const { formatInstant } = useFormatters();
  if (history.length === 0) return null;
  return (
    <Section title={t('detail.history')}>
      <CardList>
        {history.map(({ id, status, userName, note, at }) => (
          <ListRow
            key={id}
            title={userName}
            subtitle={formatInstant(at)}
            trailing={<RegistrationStatusPill status={status} />}
          >
            {note !== '' && <Text variant="small">{note}</Text>}
          </ListRow>
        ))}
      </CardList>
    </Section>
  );
}
