import { findOrderForDrug, orderFormSchema, type OrderFields } from '@bunkbell/core/medical/orders';
import type { Patient } from '@bunkbell/core/medical/patients';
import { describeMedication } from '@bunkbell/core/medical/profile';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { compact, uniq, xor } from 'es-toolkit/array';
import { useState } from 'react';
import {
  Button,
  Card,
  Checkbox,
  DateField,
  Notice,
  Screen,
  Section,
  SelectField,
  showToast,
  TextField,
  TileGrid,
} from '../../components/common';
import { PatientHeader } from '../../components/medical/PatientHeader';
import { PatientLoader } from '../../components/medical/PatientLoader';
import { useMedicalText } from '../../components/medical/useMedicalText';
import { useClientId } from '../../hooks/useClientId';
import { parseNumberField, useForm } from '../../hooks/useForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStrings } from '../../i18n/useStrings';
import { goBack, openScreen, useScreenParams } from '../../navigation/navigate';
import { useSyncedMutation } from '../../services/medical';
import { OrderScheduleFields } from './OrderScheduleFields';

function OrderForm({ patient }: { patient: Patient }) {
  const t = useStrings('medical');
  const params = useScreenParams<'MedicationOrder'>();
  const { orderId, requestId } = params;
  const today = useMedicalText().getToday();
  const newOrderId = useClientId();
  const createOrder = useSyncedMutation(medicalRoutes.createOrder);
  const changeOrder = useSyncedMutation(medicalRoutes.changeOrder);
  const [timesStartToday, setTimesStartToday] = useState(false);
  const order = patient.orders.find(({ id }) => id === orderId);
  const request = patient.requests.find(({ id }) => id === requestId);
  const { drug = '', dose = '', instructions = '' } = request ?? order ?? {};

  async function saveOrder(fields: OrderFields): Promise<void> {
    const input = { ...fields, requestId, sessionId: patient.session.id };
    if (order) await changeOrder({ ...input, id: order.id, replacementId: newOrderId, timesStartToday });
    else await createOrder({ ...input, id: newOrderId, childId: patient.id, skipsPastDoses: true });
    showToast(t('order.saved'));
    goBack();
  }

  const form = useForm({
    schema: orderFormSchema,
    initialValues: {
      drug,
      dose,
      instructions,
      route: order?.route ?? '',
      prn: order?.prn ?? false,
      times: order?.times ?? [''],
      startDate: order?.startDate ?? today,
      endDate: order?.endDate ?? patient.session.endDate,
      minIntervalHours: String(order?.minIntervalHours ?? ''),
      maxDailyDoses: String(order?.maxDailyDoses ?? ''),
    },
    toInput: (values) => ({
      ...values,
      times: values.prn ? [] : values.times,
      minIntervalHours: values.prn ? parseNumberField(values.minIntervalHours.replace(',', '.')) : null,
      maxDailyDoses: values.prn ? parseNumberField(values.maxDailyDoses) : null,
    }),
    onSubmit: saveOrder,
  });
  useUnsavedChangesGuard(form);

  const { values } = form;
  const otherOrders = patient.orders.filter(({ id }) => id !== newOrderId);
  const duplicateOrder = !order && findOrderForDrug(otherOrders, values.drug, today);
  const routes = uniq(compact([...Object.values(t('order.routes', { returnObjects: true })), values.route]));
  const hasNewTimes =
    order && !values.prn && (order.carriedTimes !== null || xor(order.times, values.times).length > 0);

  return (
    <Screen
      gradient="medical"
      title={t(order ? 'order.changeTitle' : 'order.createTitle')}
      footer={<Button grow label={t('order.submit')} onPress={form.submitForm} />}
    >
      <Card>
        <PatientHeader patient={patient} />
      </Card>
      {request && <Notice icon="chatbubble" text={t('order.requestNote', { text: describeMedication(request) })} />}
      {order && <Notice text={t('order.changeNote', { order: describeMedication(order) })} />}
      <TextField kind="name" label={t('order.drug')} {...form.bindField('drug')} />
      {duplicateOrder && (
        <Notice
          tone="warning"
          text={t('order.duplicateNote', { name: patient.firstName, drug: duplicateOrder.drug })}
          onPress={() => openScreen('MedicationOrder', { ...params, orderId: duplicateOrder.id })}
        />
      )}
      <TileGrid minTileWidth={160}>
        <TextField label={t('form.dose')} {...form.bindField('dose')} />
        <SelectField
          label={t('order.route')}
          options={routes.map((value) => ({ value, label: value }))}
          {...form.bindField('route')}
        />
      </TileGrid>
      <TextField optional lineCount={2} label={t('order.instructions')} {...form.bindField('instructions')} />
      <Section title={t('order.when')}>
        <OrderScheduleFields bindField={form.bindField} />
        {hasNewTimes && (
          <Checkbox
            label={t('order.timesStartToday')}
            description={t('order.timesStartTodayHint')}
            value={timesStartToday}
            onChange={setTimesStartToday}
          />
        )}
        <TileGrid minTileWidth={160}>
          <DateField label={t('order.startDate')} {...form.bindField('startDate')} />
          <DateField label={t('order.endDate')} minDate={values.startDate} {...form.bindField('endDate')} />
        </TileGrid>
      </Section>
    </Screen>
  );
}

export default function MedicationOrderScreen() {
  const { childId, orderId } = useScreenParams<'MedicationOrder'>();
  return <PatientLoader childId={childId}>{(patient) => <OrderForm key={orderId} patient={patient} />}</PatientLoader>;
}
