import { useState } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { PrintSheet } from '../../components/medical/PrintSheet';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useStrings } from '../../i18n/useStrings';

export function NoSessionScreen() {
  const t = useStrings('medical');
  const [isPrinting, setIsPrinting] = useState(false);
  return (
    <Screen gradient="medical" title={t('title')} banner={<SyncBanner />}>
      <EmptyState
        icon="medkit-outline"
        tone="good"
        title={t('noSession.title')}
        text={t('noSession.text')}
        action={{ icon: 'print-outline', label: t('print.title'), onPress: () => setIsPrinting(true) }}
      />
      {isPrinting && <PrintSheet onClose={() => setIsPrinting(false)} />}
    </Screen>
  );
}
