import { getOrderTitle, isOrderCurrent, type MedicationOrder } from '@bunkbell/core/medical/orders';
import { listPrnDoses, type Patient } from '@bunkbell/core/medical/patients';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import {
  Button,
  Card,
  CardList,
  Column,
  EmptyState,
  IconTile,
  joinDetails,
  ListRow,
  Row,
  Section,
  Text,
} from '../../components/common';
import type { DoseSelection } from '../../components/medical/DoseSheet';
import { ReasonSheet } from '../../components/medical/ReasonSheet';
import { RequestCard } from '../../components/medical/ReviewCards';
import { useMedicalText } from '../../components/medical/useMedicalText';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useSyncedMutation } from '../../services/medical';

interface RecordOrdersProps {
  patient: Patient;
  onSelect: (selection: DoseSelection) => void;
}

function OrderCard({ patient, order, onSelect }: RecordOrdersProps & { order: MedicationOrder }) {
  const t = useStrings('medical');
  const { formatDateRange } = useFormatters();
  const { getDate, getToday, describeInstructions, describeLastGiven } = useMedicalText();
  const stopOrder = useSyncedMutation(medicalRoutes.stopOrder);
  const [isStopping, setIsStopping] = useState(false);
  const prnDose = listPrnDoses(patient, getToday()).find((dose) => dose.order === order);
  const instructions = describeInstructions(order);

  function describeTimes(): string {
    const times = order.times.join(', ');
    if (order.prn) return t('tabs.prn');
    if (!order.carriedTimes || getDate(order.createdAt) !== getToday()) return times;
    return t('order.timesFromTomorrow', { times, today: order.carriedTimes.join(', ') || t('form.none') });
  }

  return (
    <Card>
      <Row align="flex-start">
        <IconTile name={order.prn ? 'flask' : 'alarm'} tone={order.prn ? 'info' : 'good'} />
        <Column grow gap="none">
          <Text variant="heading">{getOrderTitle(order)}</Text>
          <Text variant="strong">{describeTimes()}</Text>
          {instructions !== '' && <Text variant="small">{instructions}</Text>}
          <Text variant="small" color="softText">
            {joinDetails(formatDateRange(order.startDate, order.endDate), describeLastGiven(patient, order))}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        {prnDose && (
          <Button
            compact
            grow
            variant="good"
            icon="checkmark"
            label={t('dose.give')}
            onPress={() => onSelect({ dose: prnDose })}
          />
        )}
        <Button
          compact
          grow
          variant="outline"
          label={t('order.change')}
          onPress={() => openScreen('MedicationOrder', { childId: patient.id, orderId: order.id })}
        />
        <Button compact grow variant="dangerOutline" label={t('order.stop')} onPress={() => setIsStopping(true)} />
      </Row>
      {isStopping && (
        <ReasonSheet
          title={t('order.stopTitle', { drug: order.drug })}
          hint={t('order.stopHint')}
          onSubmit={(reason) => stopOrder({ id: order.id, reason })}
          onClose={() => setIsStopping(false)}
        />
      )}
    </Card>
  );
}

export function RecordOrders({ patient, onSelect }: RecordOrdersProps) {
  const t = useStrings('medical');
  const { formatDate } = useFormatters();
  const { getToday, formatDayTime } = useMedicalText();
  const [currentOrders, pastOrders] = partition(patient.orders, (order) => isOrderCurrent(order, getToday()));
  const describeEnd = ({ endedAt, endDate }: MedicationOrder) =>
    t('record.orderEnded', { time: endedAt ? formatDayTime(endedAt) : formatDate(endDate, 'short') });
  return (
    <>
      {patient.requests.map((request) => (
        <RequestCard key={request.id} hidesPatient patient={patient} request={request} />
      ))}
      {currentOrders.map((order) => (
        <OrderCard key={order.id} patient={patient} order={order} onSelect={onSelect} />
      ))}
      {patient.requests.length + currentOrders.length === 0 && (
        <EmptyState
          icon="medkit-outline"
          tone="good"
          title={t('record.noOrders.title')}
          text={t('record.noOrders.text')}
        />
      )}
      {pastOrders.length > 0 && (
        <Section title={t('record.pastOrders')}>
          <CardList>
            {pastOrders.map((order) => (
              <ListRow
                key={order.id}
                title={getOrderTitle(order)}
                subtitle={joinDetails(order.times.join(', ') || t('tabs.prn'), describeEnd(order), order.stopReason)}
              />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}
