import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { defineArea } from '../platform/area';
import { exportChildChart, exportSessionCharts, listChartBatches } from './export-charts';
import { exportKitchenSheet } from './export-kitchen-sheet';
import { listDoses } from './read-doses';
import { getMedicalProfile } from './read-profile';
import { sendDoseReminders } from './reminders';
import { declineMedication, listMedicationReviews } from './medication-requests';
import { updateMedicalProfile } from './save-profile';
import { markChangeSeen, reviewDoseRecords, setMustSeeMedic } from './write-flags';
import { changeOrder, createOrder, stopOrder } from './write-orders';

export const medicalArea = defineArea({
  routes: medicalRoutes,
  handlers: {
    getMedicalProfile,
    updateMedicalProfile,
    markChangeSeen,
    setMustSeeMedic,
    exportChildChart,
    listChartBatches,
    exportSessionCharts,
    exportKitchenSheet,
    createOrder,
    changeOrder,
    stopOrder,
    listMedicationReviews,
    declineMedication,
    listDoses,
    reviewDoseRecords,
  },
  resources: {
    medicationOrder: { table: 'medicationOrders' },
    medicalChange: { table: 'medicalChanges' },
    doseRecord: { table: 'doseRecords' },
  },
  sweeps: { sendDoseReminders },
});
