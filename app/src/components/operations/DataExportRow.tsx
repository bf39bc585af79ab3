import { operationsRoutes } from '@bunkbell/core/operations/routes';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { downloadFile } from '../../services/files';
import { ListRow } from '../common';

interface DataExportRowProps {
  route: (typeof operationsRoutes)['exportOrganisation' | 'exportFamily'];
  title: string;
  hint: string;
}

export function DataExportRow({ route, title, hint }: DataExportRowProps) {
  const t = useStrings('operations');
  const { name } = useProfile().organisation;
  const { getToday } = useFormatters();
  return (
    <ListRow
      icon="download"
      tone="good"
      title={title}
      subtitle={hint}
      onPress={() => downloadFile(route, {}, t('exportFileName', { name, date: getToday() }))}
    />
  );
}

export function FamilyExportRow() {
  const t = useStrings('operations');
  return (
    <DataExportRow
      route={operationsRoutes.exportFamily}
      title={t('familyExport.title')}
      hint={t('familyExport.hint')}
    />
  );
}
