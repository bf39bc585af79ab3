import type { BandReading } from '@bunkbell/core/bands/band-content';
import { getFullName } from '@bunkbell/core/registration/child';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../api/api-error';
import { playHaptic } from '../../device/haptics';
import { useStrings } from '../../i18n/useStrings';
import { identifyChild, type SessionChild } from '../../services/bands';
import type { ScanFeedback, ScanRequest } from './scan-feedback';

// A band that stays in range is reported again and again.
const REPEAT_WINDOW_MS = 3000;

export interface ScanResult extends ScanFeedback {
  title: string;
  child?: SessionChild;
}

/** Turns readings into results. `handleReading` resolves to the result as text, or to undefined if it has none. */
export function useScanResults({ sessionId, isContinuous, onScan }: ScanRequest, onFinish: () => void) {
  const t = useStrings('bands');
  const [result, setResult] = useState<ScanResult>();
  const lastReadTimesRef = useRef(new Map<string, number>());
  // State alone would let a second code in the same camera frame through.
  const isBusyRef = useRef(false);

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

  function isRepeat({ bandId, childId }: BandReading): boolean {
    const readingKey = `${bandId} ${childId}`;
    const lastReadTime = lastReadTimesRef.current.get(readingKey) ?? -Infinity;
    lastReadTimesRef.current.set(readingKey, performance.now());
    return performance.now() - lastReadTime < REPEAT_WINDOW_MS;
  }

  async function handleReading(reading: BandReading): Promise<string | undefined> {
    if (isBusyRef.current || isRepeat(reading)) return undefined;
    const match = identifyChild(reading, sessionId);
    if (!match) return showResult({ tone: 'danger', title: t('scan.unknown'), message: t('scan.unknownText') });
    if (!sessionId || match.child.sessionId === sessionId) return runHandler(match.child, onScan);
    const message = t('scan.otherSession', { session: match.roster.session.name });
    return runHandler(match.child, () => ({ tone: 'warning', message }));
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
