import type { DoseAlert } from '@bunkbell/core/medical/dose-checks';
import { getOrderTitle } from '@bunkbell/core/medical/orders';
import type { MedicationRequest, Patient } from '@bunkbell/core/medical/patients';
import type { MedicalChange } from '@bunkbell/core/medical/roster';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { useState } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useSyncedMutation } from '../../services/medical';
import { Button, Card, Column, Divider, joinDetails, Notice, Row, Text } from '../common';
import { AnswerChanges } from './AnswerChanges';
import { DoseEntries } from './DoseParts';
import { PatientHeader } from './PatientHeader';
import { ReasonSheet } from './ReasonSheet';
import { useMedicalText } from './useMedicalText';

interface ReviewCardProps {
  patient: Patient;
  hidesPatient?: boolean;
}

export function AlertCard({ patient, hidesPatient, alert }: ReviewCardProps & { alert: DoseAlert }) {
  const t = useStrings('medical');
  const { describeDueTime } = useMedicalText();
  const reviewRecords = useSyncedMutation(medicalRoutes.reviewDoseRecords);
  return (
    <Card>
      <Notice tone="danger" text={t(`alerts.${alert.kind}`)} />
      {!hidesPatient && <PatientHeader opensRecord patient={patient} />}
      <Column gap="xs">
        <Text variant="heading">{getOrderTitle(alert.dose.order)}</Text>
        <Text variant="small" color="softText">
          {describeDueTime(alert.dose)}
        </Text>
        <DoseEntries dose={alert.dose} records={alert.records} />
      </Column>
      <Button
        compact
        variant="secondary"
        label={t('alerts.review')}
        onPress={() => reviewRecords({ recordIds: alert.records.map(({ id }) => id) })}
      />
    </Card>
  );
}

export function ChangeCard({ patient, hidesPatient, change }: ReviewCardProps & { change: MedicalChange }) {
  const t = useStrings('medical');
  const { formatDayTime } = useMedicalText();
  const markSeen = useSyncedMutation(medicalRoutes.markChangeSeen);
  return (
    <Card>
      {!hidesPatient && <PatientHeader opensRecord patient={patient} />}
      <Text variant="small" color="softText">
        {joinDetails(t('changes.changedBy', { name: change.byUserName }), formatDayTime(change.at))}
      </Text>
      <Divider />
      <AnswerChanges before={change.before} after={change.after} />
      <Button
        compact
        variant="secondary"
        icon="checkmark"
        label={t('changes.markSeen')}
        onPress={() => markSeen({ id: change.id })}
      />
    </Card>
  );
}

export function RequestCard({ patient, hidesPatient, request }: ReviewCardProps & { request: MedicationRequest }) {
  const t = useStrings('medical');
  const declineMedication = useSyncedMutation(medicalRoutes.declineMedication);
  const [isDeclining, setIsDeclining] = useState(false);
  const { id: requestId, declineReason } = request;

  const openOrderForm = () => openScreen('MedicationOrder', { childId: patient.id, requestId });

  return (
    <Card>
      {!hidesPatient && <PatientHeader opensRecord patient={patient} />}
      <Column gap="xs">
        <Text variant="heading">{getOrderTitle(request)}</Text>
        {request.instructions !== '' && <Text>{request.instructions}</Text>}
        <Text variant="small" color={declineReason ? 'danger' : 'softText'}>
          {declineReason ? t('changes.declined', { reason: declineReason }) : t('changes.requested')}
        </Text>
      </Column>
      <Row wrap gap="sm">
        <Button
          compact
          grow
          variant={declineReason ? 'outline' : 'primary'}
          label={t('changes.confirm')}
          onPress={openOrderForm}
        />
        {!declineReason && (
          <Button compact variant="outline" label={t('changes.decline')} onPress={() => setIsDeclining(true)} />
        )}
      </Row>
      {isDeclining && (
        <ReasonSheet
          title={t('changes.declineTitle', { drug: request.drug })}
          hint={t('changes.declineHint')}
          onSubmit={(reason) => declineMedication({ id: patient.id, sessionId: patient.session.id, requestId, reason })}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}
