import type { emergencyFactKinds } from '@bunkbell/core/emergency/sync';
import type { FactStores } from '../sync/fact-store';
import { selectEmergencies, selectEmergencyActions, selectMarkWithdrawals } from './read-emergencies';
import { storeActions } from './store-actions';
import { storeStarts } from './store-starts';
import { storeWithdrawals } from './store-withdrawals';

export const emergencyFactStores: FactStores<typeof emergencyFactKinds> = {
  emergencies: {
    table: 'emergencies',
    selectFacts: selectEmergencies,
    storeFacts: (context, starts, upload) => storeStarts(context, starts, upload.records, upload),
  },
  emergencyActions: { table: 'emergencyActions', selectFacts: selectEmergencyActions, storeFacts: storeActions },
  markWithdrawals: { table: 'markWithdrawals', selectFacts: selectMarkWithdrawals, storeFacts: storeWithdrawals },
};
