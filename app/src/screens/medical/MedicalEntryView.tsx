import { Card, Column, Section, Text } from '../../components/common';
import { CompactDoseCard, DoseCard } from '../../components/medical/DoseCard';
import type { DoseSelection } from '../../components/medical/DoseSheet';
import { PatientHeader } from '../../components/medical/PatientHeader';
import { AlertCard, ChangeCard, RequestCard } from '../../components/medical/ReviewCards';
import { VisitDetails } from '../../components/medical/VisitDetails';
import { openScreen } from '../../navigation/navigate';
import type { MedicalEntry } from './medical-entries';

interface MedicalEntryViewProps {
  entry: MedicalEntry;
  now: string;
  onSelect: (selection: DoseSelection) => void;
}

export function MedicalEntryView({ entry, ...doseProps }: MedicalEntryViewProps) {
  switch (entry.type) {
    case 'heading':
      return <Section title={entry.title} />;
    case 'dose':
      return <DoseCard patient={entry.patient} dose={entry.dose} {...doseProps} />;
    case 'compactDose':
      return <CompactDoseCard patient={entry.patient} dose={entry.dose} {...doseProps} />;
    case 'alert':
      return <AlertCard patient={entry.patient} alert={entry.alert} />;
    case 'change':
      return <ChangeCard patient={entry.patient} change={entry.change} />;
    case 'request':
      return <RequestCard patient={entry.patient} request={entry.request} />;
    case 'visit':
      return (
        <Card onPress={() => openScreen('ClinicVisit', { childId: entry.patient.id, visitId: entry.visit.id })}>
          <PatientHeader patient={entry.patient} />
          <Column gap="xs">
            <Text variant="heading">{entry.visit.complaint}</Text>
            <VisitDetails visit={entry.visit} />
          </Column>
        </Card>
      );
  }
}
