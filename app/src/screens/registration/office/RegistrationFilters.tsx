import type { RegistrationFilter, RegistrationSummary } from '@bunkbell/core/registration/office-schemas';
import { REGISTRATION_STATUSES } from '@bunkbell/core/registration/status';
import { sumBy } from 'es-toolkit/math';
import { Button, Row, SearchField, Segmented, TileGrid } from '../../../components/common';
import { useStrings } from '../../../i18n/useStrings';

interface RegistrationFiltersProps extends Pick<RegistrationSummary, 'statusCounts'> {
  filter: RegistrationFilter;
  onChange: (changes: Partial<RegistrationFilter>) => void;
}

export function RegistrationFilters({ filter, statusCounts, onChange }: RegistrationFiltersProps) {
  const t = useStrings('registration');
  const countsByStatus = new Map(statusCounts.map(({ status, count }) => [status, count]));
  const visibleStatuses = REGISTRATION_STATUSES.filter(
    (status) => countsByStatus.has(status) || status === filter.status,
  );
  const options = [
    { value: 'all' as const, label: `${t('office.all')} ${sumBy(statusCounts, ({ count }) => count)}` },
    ...visibleStatuses.map((status) => ({
      value: status,
      label: `${t(`common:registrationStatus.${status}`)} ${countsByStatus.get(status) ?? 0}`,
    })),
  ];
  return (
    <>
      <TileGrid minTileWidth={420}>
        <Segmented
          options={options}
          value={filter.status ?? 'all'}
          onChange={(value) => onChange({ status: value === 'all' ? undefined : value })}
        />
        <SearchField
          label={t('office.search')}
          maxLength={200}
          value={filter.search}
          onChange={(search) => onChange({ search })}
        />
      </TileGrid>
      {filter.missing && (
        <Row>
          <Button
            compact
            variant="secondary"
            icon="close"
            label={t(`office.missing.${filter.missing}`)}
            accessibilityLabel={t('office.clearFilter', { name: t(`office.missing.${filter.missing}`) })}
            onPress={() => onChange({ missing: undefined })}
          />
        </Row>
      )}
    </>
  );
}
