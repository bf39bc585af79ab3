import type { BandReading } from '@bunkbell/core/bands/band-content';
import { createRepeatFilter } from '@bunkbell/core/bands/repeat-filter';
import { getFullName } from '@bunkbell/core/registration/child';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../api/api-error';
import { playHaptic } from '../../device/haptics';
import { useStrings } from '../../i18n/useStrings';
import { identifyChild, type SessionChild } from '../../services/bands';
import type { ScanFeedback, ScanRequest } from './scan-feedback';

export interface ScanResult extends ScanFeedback {
  title: string;
  child?: SessionChild;
}

/** Turns readings into results. `handleReading` resolves to the result as text, or to undefined if it has none. */
export function useScanResults({ sessionId, isContinuous, onScan }: ScanRequest, onFinish: () => void) {
  const t = useStrings('bands');
  const [result, setResult] = useState<ScanResult>();
  const [recordReading] = useState(createRepeatFilter);
  // State alone would let a second code in the same camera frame through.
  const isBusyRef = useRef(false);
  const queueRef = useRef<Promise<unknown>>(Promise.resolve());

  function showResult(nextResult?: ScanResult): string | undefined {
    isBusyRef.current = nextResult?.confirmation !== undefined;
    setResult(nextResult);
    if (!nextResult) return undefined;
    const text = `${nextResult.title}\n${nextResult.message}`;
    playHaptic(nextResult.tone === 'good' || nextResult.tone === 'info' ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(text);
    return text;
  }

  async function runHandler(child: SessionChild, handler: ScanRequest['onScan']): Promise<string | undefined> {
    const identity = { child, title: getFullName(child) };
    isBusyRef.current = true;
    try {
      const feedback = await handler(child);
      if (!feedback && !isContinuous) onFinish();
      return showResult({ ...identity, tone: 'good', message: '', ...feedback });
    } catch (error) {
      return showResult({
        ...identity,
        tone: 'danger',
        message: t('scan.notSaved', { reason: getErrorMessage(error) }),
      });
    }
  }

  async function processReading(reading: BandReading): Promise<string | undefined> {
    const match = identifyChild(reading, sessionId);
    // With the child in the key, a band that stays in view counts as new once its link has synced.
    const readingKey = `${reading.bandId} ${match?.child.id}`;
    if (isBusyRef.current) {
      // Keeps the band in question from being asked about again straight after Cancel.
      if (match?.child.id === result?.child?.id) recordReading(readingKey, performance.now());
      return undefined;
    }
    if (!recordReading(readingKey, performance.now())) return undefined;
    if (!match) return showResult({ tone: 'danger', title: t('scan.unknown'), message: t('scan.unknownText') });
    if (!sessionId || match.child.sessionId === sessionId) return runHandler(match.child, onScan);
    const message = t('scan.otherSession', { session: match.roster.session.name });
    return runHandler(match.child, () => ({ tone: 'warning', message }));
  }

  /** In continuous scanning, a band that is read while the previous one is being saved is queued. */
  function handleReading(reading: BandReading): Promise<string | undefined> {
    if (!isContinuous) return processReading(reading);
    const resultText = queueRef.current.then(() => processReading(reading));
    queueRef.current = resultText.catch(() => undefined);
    return resultText;
  }

  const { child, confirmation } = result ?? {};
  return {
    result,
    handleReading,
    pendingConfirmation: child &&
      confirmation && {
        label: confirmation.label,
        confirm: () => runHandler(child, confirmation.onConfirm),
        cancel: () => showResult(),
      },
  };
}
