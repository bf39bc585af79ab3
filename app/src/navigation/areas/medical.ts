import { t } from 'i18next';
import { useMedicalBadgeCount } from '../../services/medical-badge';
import type { AppArea } from '../area';

export type MedicalParamList = {
  Medical: { tab?: string } | undefined;
  MedicalSearch: undefined;
  MedicalRecord: { childId: string };
  MedicalEdit: { childId: string };
  MedicationOrder: { childId: string; orderId?: string; requestId?: string };
  ClinicVisitChild: undefined;
  ClinicVisit: { childId: string; visitId?: string };
  ChildMedical: { childId: string };
};

export const medicalArea: AppArea<MedicalParamList> = {
  screens: {
    Medical: {
      path: 'medical',
      access: ['medic'],
      load: () => import('../../screens/medical/MedicalScreen'),
      menu: {
        getLabel: () => t('medical:title'),
        icon: 'medkit',
        order: 25,
        tab: 'team',
        useBadgeCount: useMedicalBadgeCount,
      },
    },
    MedicalSearch: {
      path: 'medical/records',
      access: ['medic'],
      load: () => import('../../screens/medical/MedicalSearchScreen'),
    },
    MedicalRecord: {
      path: 'medical/records/:childId',
      access: ['medic'],
      load: () => import('../../screens/medical/MedicalRecordScreen'),
    },
    MedicalEdit: {
      path: 'medical/records/:childId/edit',
      access: ['medic'],
      load: () => import('../../screens/medical/MedicalEditScreen'),
    },
    MedicationOrder: {
      path: 'medical/records/:childId/order',
      access: ['medic'],
      load: () => import('../../screens/medical/MedicationOrderScreen'),
    },
    ClinicVisitChild: {
      path: 'medical/visit',
      access: ['medic'],
      load: () => import('../../screens/medical/ClinicVisitChildScreen'),
    },
    ClinicVisit: {
      path: 'medical/records/:childId/visit',
      access: ['medic'],
      load: () => import('../../screens/medical/ClinicVisitScreen'),
    },
    ChildMedical: {
      path: 'child/:childId/medical',
      access: ['parent'],
      load: () => import('../../screens/medical/ChildMedicalScreen'),
    },
  },
  runtime: { roles: ['medic'], load: () => import('../../components/medical/MedicalRuntime') },
};
