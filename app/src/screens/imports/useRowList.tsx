import type { ImportRow } from '@bunkbell/core/imports/schemas';
import { getFullName } from '@bunkbell/core/registration/child';
import { Column, joinDetails, ListRow, Pill, Text, type TableColumn } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';

export const OUTCOME_STYLES = {
  new: { tone: 'good', icon: 'person-add' },
  existing: { tone: 'info', icon: 'checkmark-done' },
  leftOut: { tone: 'danger', icon: 'alert-circle' },
} as const;

function RowMessages({ row: { problems, notes } }: { row: ImportRow }) {
  const hasProblems = problems.length > 0;
  return (hasProblems ? problems : notes).map((message) => (
    <Text key={message} variant={hasProblems ? 'smallStrong' : 'small'} color={hasProblems ? 'danger' : 'softText'}>
      {message}
    </Text>
  ));
}

function TwoLineCell({ title, details }: { title: string | null; details: string }) {
  return (
    <>
      <Text variant="strong">{title}</Text>
      <Text variant="small" color="softText">
        {details}
      </Text>
    </>
  );
}

/** The `ListScreen` props that show import rows, as a list or a table. */
export function useRowList() {
  const t = useStrings('imports');
  const { formatDate } = useFormatters();
  const getName = (row: ImportRow) => getFullName(row).trim() || t('rows.noName');
  const describeChild = ({ dob, gender }: ImportRow) =>
    joinDetails(dob && formatDate(dob, 'medium'), gender && t(`common:gender.${gender}`));
  const renderOutcome = ({ outcome }: ImportRow) => (
    <Pill tone={OUTCOME_STYLES[outcome].tone} label={t(`outcomes.${outcome}`)} />
  );

  const columns: TableColumn<ImportRow>[] = [
    { title: t('rows.row'), flex: 0.6, renderCell: (row) => row.rowNumber },
    {
      title: t('rows.child'),
      flex: 2.4,
      renderCell: (row) => <TwoLineCell title={getName(row)} details={describeChild(row)} />,
    },
    {
      title: t('rows.parent'),
      flex: 3.5,
      renderCell: (row) => (
        <TwoLineCell title={row.parentEmail} details={joinDetails(row.parentName, row.parentPhone)} />
      ),
    },
    {
      title: t('rows.outcome'),
      flex: 3.5,
      renderCell: (row) => (
        <Column gap="xs">
          {renderOutcome(row)}
          <RowMessages row={row} />
        </Column>
      ),
    },
  ];

  function renderItem(row: ImportRow) {
    return (
      <ListRow title={getName(row)} subtitle={joinDetails(t('rows.number', row), describeChild(row))}>
        {row.parentEmail ? (
          <Text variant="small">{joinDetails(row.parentName, row.parentEmail, row.parentPhone)}</Text>
        ) : null}
        {row.outcome !== 'new' && renderOutcome(row)}
        <RowMessages row={row} />
      </ListRow>
    );
  }
  return { getKey: (row: ImportRow) => String(row.rowNumber), renderItem, table: { columns } };
}
