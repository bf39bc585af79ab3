import { useState } from 'react';
import { PatientListScreen } from '../../components/medical/PatientListScreen';
import { PrintSheet } from '../../components/medical/PrintSheet';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';

export default function MedicalSearchScreen() {
  const t = useStrings('medical');
  const [isPrinting, setIsPrinting] = useState(false);
  return (
    <>
      <PatientListScreen
        title={t('search.title')}
        action={{ icon: 'print-outline', label: t('print.title'), onPress: () => setIsPrinting(true) }}
        onSelect={(childId) => openScreen('MedicalRecord', { childId })}
      />
      {isPrinting && <PrintSheet onClose={() => setIsPrinting(false)} />}
    </>
  );
}
