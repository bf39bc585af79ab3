import { BandError, writeTag, type BandFailure, type WriteStep } from '@bunkbell/core/bands/write-tag';
import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorMessage } from '../../api/api-error';
import { showErrorToast } from '../../components/common';
import { playHaptic } from '../../device/haptics';
import type { NfcPort } from '../../device/nfc/nfc-port';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useStrings } from '../../i18n/useStrings';
import { findKnownBand, recordBandEvent, type SessionChild } from '../../services/bands';
import { useDisplayStore } from '../../store/display-store';

export interface WriteAttempt {
  /** The last step that began. Undefined until a tag has passed the checks. */
  step?: WriteStep;
  /** Undefined while the attempt is running. */
  outcome?: 'done' | BandFailure;
}

function reportFailure(error: unknown): BandFailure {
  if (error instanceof BandError) return error.failure;
  showErrorToast(error);
  return 'cancelled';
}

/** Writes one tag per attempt. `attempt` is undefined before the first. */
export function useTagWriter(child: SessionChild, nfcPort: NfcPort | undefined, startsAtOnce: boolean) {
  const t = useStrings('bands');
  const [attempt, setAttempt] = useState<WriteAttempt | undefined>(startsAtOnce ? {} : undefined);
  const isAlertShowing = useDisplayStore((display) => display.areModalsSuspended);
  const isRunning = useIsScreenFocused() && !isAlertShowing && attempt !== undefined && !attempt.outcome;

  const writeBand = useEffectEvent((port: NfcPort, signal: AbortSignal) =>
    port.connectTag({
      signal,
      prompt: t('writer.systemPrompt', { name: child.firstName }),
      describeError: (error) =>
        error instanceof BandError ? t(`failure.${error.failure}.title`) : getErrorMessage(error),
      onTag: (tag) =>
        writeTag(tag, {
          childId: child.id,
          band: findKnownBand(tag.uid),
          onStep: (step) => setAttempt((current) => ({ ...current, step })),
          saveChange: (action) => recordBandEvent(child, tag.uid, action),
        }),
    }),
  );

  useEffect(() => {
    if (!isRunning || !nfcPort) return;
    const controller = new AbortController();
    void writeBand(nfcPort, controller.signal)
      .then(() => 'done' as const, reportFailure)
      .then((outcome) => {
        // Stays armed when only interrupted, such as by another screen.
        if (outcome === 'cancelled' && controller.signal.aborted) return;
        setAttempt((current) => ({ ...current, outcome }));
        if (outcome !== 'cancelled') playHaptic(outcome === 'done' ? 'success' : 'error');
      });
    return () => controller.abort();
  }, [isRunning, nfcPort]);

  return { attempt, startAttempt: () => setAttempt({}) };
}
