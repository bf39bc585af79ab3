import { parseChildId, type BandReading } from '@bunkbell/core/bands/band-content';
import { useEffect, useEffectEvent, useState } from 'react';
import type { NfcPort } from '../../device/nfc/nfc-port';
import { useStrings } from '../../i18n/useStrings';
import { Button, Column, Notice, Text } from '../common';
import { BandTarget } from './BandTarget';

interface TagScannerProps {
  nfcPort: NfcPort;
  isPaused: boolean;
  onReading: (reading: BandReading) => Promise<string | undefined>;
}

export function TagScanner({ nfcPort, isPaused, onReading }: TagScannerProps) {
  const t = useStrings('bands');
  const [state, setState] = useState<'scanning' | 'stopped' | 'failed'>('scanning');
  const handleReading = useEffectEvent(onReading);
  const prompt = t('scan.tagPrompt');
  // A system sheet would cover the question that caused the pause.
  const isScanning = state === 'scanning' && !(isPaused && nfcPort.hasSystemSheet);

  useEffect(() => {
    if (!isScanning) return;
    const controller = new AbortController();
    const { signal } = controller;
    nfcPort
      .scanTags({
        prompt,
        signal,
        onTag: ({ uid, text }) => handleReading({ bandId: uid, childId: parseChildId(text) }),
      })
      .then(
        () => signal.aborted || setState('stopped'),
        () => setState('failed'),
      );
    return () => controller.abort();
  }, [isScanning, nfcPort, prompt]);

  return (
    <Column align="center">
      <BandTarget size={164} />
      {state === 'failed' && <Notice tone="danger" text={t('scan.tagFailed')} />}
      {state === 'scanning' ? (
        <Text color="softText" align="center">
          {prompt}
        </Text>
      ) : (
        <Button compact variant="secondary" label={t('scan.restart')} onPress={() => setState('scanning')} />
      )}
    </Column>
  );
}
