import { useState } from 'react';
import { EmptyState, PendingScreen, Screen } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { goBack, useScreenParams } from '../../navigation/navigate';
import { findSessionChild } from '../../services/bands';
import { useRoster } from '../../services/sync';
import { useCampStore } from '../../store/camp-store';
import { ChildBandWriter } from './ChildBandWriter';
import { ChildChooser } from './ChildChooser';
import { PrintBandsSheet } from './PrintBandsSheet';

function BandWriter({ initialChildId }: { initialChildId: string | undefined }) {
  const t = useStrings('bands');
  const rosterQuery = useRoster();
  const rosters = useCampStore((camp) => camp.rosters);
  const [childId, setChildId] = useState(initialChildId);
  const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
  const roster = rosterQuery.data;
  if (roster === undefined) return <PendingScreen title={t('title')} query={rosterQuery} />;

  const match = findSessionChild(rosters, childId, roster?.session.id);
  if (match) {
    const onClose = initialChildId ? goBack : () => setChildId(undefined);
    return <ChildBandWriter key={childId} {...match} onChooseChild={setChildId} onClose={onClose} />;
  }

  const printAction = {
    icon: 'print-outline',
    label: t('print.action'),
    onPress: () => setIsPrintSheetOpen(true),
  } as const;
  return (
    <>
      {roster && !childId ? (
        <ChildChooser roster={roster} printAction={printAction} onChooseChild={setChildId} />
      ) : (
        <Screen title={t('title')}>
          <EmptyState icon="watch" title={t('noRoster.title')} text={t('noRoster.text')} action={printAction} />
        </Screen>
      )}
      {isPrintSheetOpen && <PrintBandsSheet onClose={() => setIsPrintSheetOpen(false)} />}
    </>
  );
}

export default function BandWriterScreen() {
  const { childId } = useScreenParams<'BandWriter'>();
  return <BandWriter key={childId} initialChildId={childId} />;
}
