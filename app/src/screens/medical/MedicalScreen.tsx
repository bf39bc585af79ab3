import { listPatientDoses } from '@bunkbell/core/medical/patients';
import { buildRound } from '@bunkbell/core/medical/round';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useBandScanner } from '../../components/bands/useBandScanner';
import { Button, ListScreen, Notice, PendingScreen, Segmented } from '../../components/common';
import { DoseSheet, type DoseSelection } from '../../components/medical/DoseSheet';
import { MedicalBanner } from '../../components/medical/MedicalBanner';
import { useMedicalText } from '../../components/medical/useMedicalText';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { usePatients } from '../../services/medical';
import { getCorrectedNow, useNow } from '../../services/sync';
import { listChangeEntries, listClinicEntries, listPrnEntries, listRoundEntries } from './medical-entries';
import { MedicalEntryView } from './MedicalEntryView';
import { NoSessionScreen } from './NoSessionScreen';
import { RoundProgress } from './RoundProgress';

const TABS = ['round', 'prn', 'clinic', 'changes'] as const;
const EMPTY_ICONS = {
  round: 'medkit-outline',
  prn: 'flask-outline',
  clinic: 'bandage-outline',
  changes: 'checkmark-done',
} as const;

export default function MedicalScreen() {
  const t = useStrings('medical');
  const params = useScreenParams<'Medical'>();
  const { formatTime } = useFormatters();
  const { getDate, formatDayTime } = useMedicalText();
  const patientsQuery = usePatients();
  const now = useNow();
  const scanner = useBandScanner({ onScan: (child) => openScreen('MedicalRecord', { childId: child.id }) });
  const [selection, setSelection] = useState<DoseSelection>();
  const [openedAt, setOpenedAt] = useState(now);
  useFocusEffect(useCallback(() => setOpenedAt(getCorrectedNow()), []));

  const patients = patientsQuery.data;
  if (!patients) return <PendingScreen gradient="medical" title={t('title')} query={patientsQuery} />;
  if (patients.length === 0) return <NoSessionScreen />;

  const tab = TABS.find((candidate) => candidate === params.tab) ?? 'round';
  const round = buildRound(
    patients.flatMap((patient) => listPatientDoses(patient, now)),
    now,
    openedAt,
  );
  const {
    progress,
    upcoming: [nextDose],
  } = round;
  const changeEntries = listChangeEntries(patients);
  const changeCount = changeEntries.filter(({ type }) => type !== 'heading').length;
  const listEntries = {
    round: () => listRoundEntries(patients, round),
    prn: () => listPrnEntries(patients, getDate(now)),
    clinic: () => listClinicEntries(patients, (instant) => getDate(instant) === getDate(now)),
    changes: () => changeEntries,
  }[tab];
  const tabOptions = TABS.map((value) => ({
    value,
    label: value === 'changes' && changeCount > 0 ? `${t('tabs.changes')} ${changeCount}` : t(`tabs.${value}`),
  }));

  return (
    <>
      <ListScreen
        gradient="medical"
        title={t('title')}
        subtitle={progress && t('round.progress', { ...progress, time: formatTime(progress.dueAt) })}
        hero={progress && <RoundProgress {...progress} />}
        pinsHero
        actions={[
          scanner.action,
          { icon: 'search', label: t('search.label'), onPress: () => openScreen('MedicalSearch') },
        ]}
        banner={<MedicalBanner />}
        layout="cards"
        items={listEntries()}
        getKey={({ key }) => key}
        renderItem={(entry) => <MedicalEntryView entry={entry} now={now} onSelect={setSelection} />}
        empty={{ icon: EMPTY_ICONS[tab], tone: 'good', title: t(`${tab}.empty.title`), text: t(`${tab}.empty.text`) }}
      >
        <Segmented options={tabOptions} value={tab} onChange={(value) => openScreen('Medical', { tab: value })} />
        {tab === 'round' && round.due.length === 0 && nextDose && (
          <Notice tone="good" text={t('round.nothingDueUntil', { time: formatDayTime(nextDose.dueAt) })} />
        )}
        {tab === 'clinic' && (
          <Button icon="add" label={t('clinic.log')} onPress={() => openScreen('ClinicVisitChild')} />
        )}
      </ListScreen>
      {selection && (
        <DoseSheet patients={patients} selection={selection} now={now} onClose={() => setSelection(undefined)} />
      )}
      {scanner.sheet}
    </>
  );
}
