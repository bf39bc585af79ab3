import type { emergencyFactKinds } from '@bunkbell/core/emergency/sync';
import type { FactStores } from '../sync/fact-store';

export const emergencyFactStores: FactStores<typeof emergencyFactKinds> = {};
