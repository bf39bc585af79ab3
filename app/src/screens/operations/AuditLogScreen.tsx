import type { Role } from '@bunkbell/core/accounts/roles';
import { operationsRoutes } from '@bunkbell/core/operations/routes';
import { AUDIT_SUBJECT_KINDS, type AuditEntry, type AuditSubjectKind } from '@bunkbell/core/operations/schemas';
import { useState } from 'react';
import {
  DateField,
  IconTile,
  joinDetails,
  ListRow,
  ListScreen,
  Row,
  SearchField,
  SelectField,
  Text,
  TileGrid,
  type IconName,
  type TableColumn,
} from '../../components/common';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiList } from '../../services/api-hooks';
import type { Tone } from '../../theme/colors';

const KIND_ICONS: Record<AuditSubjectKind, { name: IconName; tone: Tone }> = {
  organisation: { name: 'business', tone: 'brand' },
  user: { name: 'key', tone: 'brand' },
  import: { name: 'cloud-upload', tone: 'info' },
  session: { name: 'calendar', tone: 'warning' },
  registration: { name: 'clipboard', tone: 'info' },
  child: { name: 'happy', tone: 'info' },
  payment: { name: 'wallet', tone: 'good' },
  refund: { name: 'arrow-undo', tone: 'good' },
  paymentInstructions: { name: 'document-text', tone: 'good' },
  paymentReminders: { name: 'notifications', tone: 'good' },
  message: { name: 'mail', tone: 'info' },
  emergency: { name: 'alert-circle', tone: 'danger' },
  band: { name: 'watch', tone: 'brand' },
  group: { name: 'people', tone: 'warning' },
  room: { name: 'bed', tone: 'warning' },
  medicalRecord: { name: 'medkit', tone: 'danger' },
};

export default function AuditLogScreen() {
  const t = useStrings('operations');
  const { formatInstant, formatMoney } = useFormatters();
  const [kind, setKind] = useState<AuditSubjectKind | 'all'>('all');
  const [date, setDate] = useState('');
  const [search, setSearch] = useState('');
  const entries = useApiList(operationsRoutes.listAuditEntries, {
    subjectKind: kind === 'all' ? undefined : kind,
    date: useDebouncedValue(date) || undefined,
    search: useDebouncedValue(search),
  });
  const kindOptions = AUDIT_SUBJECT_KINDS.map((value) => ({ value, label: t(`audit.kinds.${value}`) }));

  function describeEvent({ subjectKind, event }: AuditEntry): string {
    return `${t(`audit.kinds.${subjectKind}`)}: ${event.replace(/[A-Z]/g, ' $&').toLowerCase()}`;
  }

  function describeSubject({ subjectName, details: { amountMinor, roles } }: AuditEntry): string {
    const roleNames = Array.isArray(roles) && roles.map((role) => t(`common:role.${role as Role}`)).join(', ');
    return joinDetails(subjectName, roleNames, typeof amountMinor === 'number' && formatMoney(amountMinor));
  }

  const columns: TableColumn<AuditEntry>[] = [
    {
      title: t('audit.columns.what'),
      flex: 2.4,
      renderCell: (entry) => (
        <Row>
          <IconTile size={34} {...KIND_ICONS[entry.subjectKind]} />
          <Text variant="strong">{describeEvent(entry)}</Text>
        </Row>
      ),
    },
    { title: t('audit.columns.subject'), flex: 1.6, renderCell: describeSubject },
    { title: t('audit.columns.who'), renderCell: (entry) => entry.userName ?? t('audit.server') },
    { title: t('audit.columns.when'), alignsRight: true, renderCell: (entry) => formatInstant(entry.at) },
  ];

  return (
    <ListScreen
      title={t('audit.title')}
      subtitle={t('audit.description')}
      query={entries}
      getKey={(entry) => String(entry.id)}
      table={{ columns }}
      empty={{ icon: 'time', title: t('audit.empty.title'), text: t('audit.empty.text') }}
      renderItem={(entry) => (
        <ListRow
          leading={<IconTile {...KIND_ICONS[entry.subjectKind]} />}
          title={describeEvent(entry)}
          subtitle={describeSubject(entry)}
        >
          <Text variant="small" color="softText">
            {joinDetails(entry.userName ?? t('audit.server'), formatInstant(entry.at))}
          </Text>
        </ListRow>
      )}
    >
      <TileGrid minTileWidth={160}>
        <SelectField
          label={t('audit.kind')}
          options={[{ value: 'all', label: t('audit.allKinds') }, ...kindOptions]}
          value={kind}
          onChange={setKind}
        />
        <DateField optional label={t('audit.date')} value={date} onChange={setDate} />
      </TileGrid>
      <SearchField label={t('audit.search')} value={search} onChange={setSearch} />
    </ListScreen>
  );
}
