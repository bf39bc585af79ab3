import { filterBySearch } from '@bunkbell/core/common/search';
import type { Patient } from '@bunkbell/core/medical/patients';
import { getFullName } from '@bunkbell/core/registration/child';
import { useState } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { usePatients } from '../../services/medical';
import { useBandScanner } from '../bands/useBandScanner';
import { ListRow, ListScreen, Pill, Row, SearchField, Segmented } from '../common';
import type { HeaderAction } from '../common/ScreenHeader';
import { ChildAvatar } from '../registration/ChildAvatar';
import { SyncBanner } from '../sync/SyncBanner';
import { PatientFlags } from './PatientHeader';
import { useMedicalText } from './useMedicalText';

const FILTERS = {
  all: () => true,
  allergies: ({ profile }: Patient) => profile.allergies?.length !== 0,
  medication: ({ orders, requests }: Patient) => orders.length + requests.length > 0,
  incomplete: ({ profile }: Patient) => !profile.isComplete,
};
type FilterName = keyof typeof FILTERS;

interface PatientListScreenProps {
  title: string;
  action?: HeaderAction;
  onSelect: (childId: string) => void;
}

/** Finds a child by name or band. */
export function PatientListScreen({ title, action, onSelect }: PatientListScreenProps) {
  const t = useStrings('medical');
  const { describePatient } = useMedicalText();
  const patients = usePatients();
  const scanner = useBandScanner({ onScan: (child) => onSelect(child.id) });
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const matches = patients.data && filterBySearch(patients.data.filter(FILTERS[filterName]), searchText, getFullName);
  const filterOptions = (Object.keys(FILTERS) as FilterName[]).map((value) => ({
    value,
    label: t(`search.filters.${value}`),
  }));

  return (
    <ListScreen
      gradient="medical"
      title={title}
      subtitle={matches && t('search.count', { count: matches.length })}
      actions={[scanner.action, action ?? false]}
      banner={<SyncBanner />}
      query={{ ...patients, data: matches }}
      getKey={({ id }) => id}
      renderItem={(patient) => (
        <ListRow
          leading={<ChildAvatar child={patient} />}
          title={getFullName(patient)}
          subtitle={describePatient(patient)}
          onPress={() => onSelect(patient.id)}
        >
          <Row wrap gap="xs">
            <PatientFlags patient={patient} />
            {!patient.profile.isComplete && <Pill tone="warning" label={t('search.incomplete')} />}
          </Row>
        </ListRow>
      )}
      empty={{ icon: 'search', title: t('common:noMatches.title'), text: t('common:noMatches.text') }}
    >
      <SearchField label={t('search.label')} value={searchText} onChange={setSearchText} />
      <Segmented options={filterOptions} value={filterName} onChange={setFilterName} />
      {scanner.sheet}
    </ListScreen>
  );
}
