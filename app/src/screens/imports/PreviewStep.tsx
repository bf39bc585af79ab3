import { ROW_OUTCOMES, type RowOutcome } from '@bunkbell/core/imports/schemas';
import { useMemo, useState } from 'react';
import { Button, ListScreen, Notice, Segmented, StatTile, TileGrid } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import type { ImportDraft } from '../../services/imports';
import { OUTCOME_STYLES, useRowList } from './useRowList';
import { useStepHeader } from './useStepHeader';

const ROW_FILTERS = ['all', ...ROW_OUTCOMES] as const;

interface PreviewStepProps {
  draft: ImportDraft;
  onBack: () => void;
  onImport: () => Promise<void>;
}

export function PreviewStep({ draft: { file, preview }, onBack, onImport }: PreviewStepProps) {
  const t = useStrings('imports');
  const header = useStepHeader('preview', file.name);
  const rowList = useRowList();
  const [filter, setFilter] = useState<(typeof ROW_FILTERS)[number]>('all');
  const rowsByFilter = useMemo(() => {
    const filterRows = (outcome: RowOutcome) => preview.rows.filter((row) => row.outcome === outcome);
    return {
      all: preview.rows,
      new: filterRows('new'),
      existing: filterRows('existing'),
      leftOut: filterRows('leftOut'),
    };
  }, [preview]);
  const newCount = rowsByFilter.new.length;

  return (
    <ListScreen
      {...header}
      {...rowList}
      items={rowsByFilter[filter]}
      onBack={onBack}
      empty={{ icon: 'list', title: t('preview.emptyTitle'), text: t('preview.emptyText') }}
      footer={
        <Button
          grow
          label={newCount > 0 ? t('preview.submit', { count: newCount }) : t('common:continue')}
          onPress={onImport}
        />
      }
    >
      <TileGrid>
        {ROW_OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            {...OUTCOME_STYLES[outcome]}
            value={rowsByFilter[outcome].length.toLocaleString()}
            label={t(`outcomes.${outcome}`)}
            onPress={() => setFilter(outcome)}
          />
        ))}
      </TileGrid>
      {rowsByFilter.leftOut.length > 0 && <Notice text={t('preview.leftOutHint')} />}
      <Segmented
        options={ROW_FILTERS.map((value) => ({ value, label: t(`outcomes.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
