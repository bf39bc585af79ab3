import {
  BandError,
  writeTag,
  type BandFailure,
  type ConnectedTag,
  type WriteStep,
} from '@bunkbell/core/bands/write-tag';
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

/** Writes one tag per attempt. `attempt` is undefined before the first. */
export function useTagWriter(child: SessionChild, nfcPort: NfcPort | undefined, startsAtOnce: boolean) {
  const t = useStrings('bands');
  const [attempt, setAttempt] = useState<WriteAttempt | undefined>(startsAtOnce ? {} : undefined);
  const isAlertShowing = useDisplayStore((display) => display.areModalsSuspended);
  const isRunning = useIsScreenFocused() && !isAlertShowing && attempt !== undefined && !attempt.outcome;

  function writeBand(tag: ConnectedTag): Promise<void> {
    return writeTag(tag, {
      childId: child.id,
      band: findKnownBand(tag.uid),
      onStep: (step) => setAttempt((current) => ({ ...current, step })),
      saveChange: (action) => recordBandEvent(child, tag.uid, action),
    });
  }

  function finishAttempt(outcome: WriteAttempt['outcome']): void {
    setAttempt((current) => ({ ...current, outcome }));
    if (outcome !== 'cancelled') playHaptic(outcome === 'done' ? 'success' : 'error');
  }

  const runAttempt = useEffectEvent(async (port: NfcPort, signal: AbortSignal) => {
    try {
      await port.connectTag({
        signal,
        prompt: t('writer.systemPrompt', { name: child.firstName }),
        onTag: writeBand,
        describeError: (error) =>
          error instanceof BandError ? t(`failure.${error.failure}.title`) : getErrorMessage(error),
      });
      finishAttempt('done');
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof BandError)) showErrorToast(error);
      finishAttempt(error instanceof BandError ? error.failure : 'cancelled');
    }
  });

  useEffect(() => {
    if (!isRunning || !nfcPort) return;
    const controller = new AbortController();
    void runAttempt(nfcPort, controller.signal);
    return () => controller.abort();
  }, [isRunning, nfcPort]);

  return { attempt, startAttempt: () => setAttempt({}) };
}
