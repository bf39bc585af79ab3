import type { DeskSession } from '@bunkbell/core/arrivals/schemas';
import { ProgressBar } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';

export type Desk = 'arrivals' | 'goingHome';

/** The title and progress of a desk, as props for a screen. */
export function useDeskHeader(desk: Desk, session: DeskSession | null | undefined) {
  const t = useStrings('arrivals');
  const { expectedCount = 0, atCampCount = 0, collectedCount = 0 } = session ?? {};
  const arrivedCount = atCampCount + collectedCount;
  const [count, total] =
    desk === 'arrivals' ? [arrivedCount, arrivedCount + expectedCount] : [collectedCount, arrivedCount];
  return {
    title: t(`${desk}.title`),
    subtitle: session ? t(`${desk}.subtitle`, { count, total }) : undefined,
    hero: <ProgressBar onGradient value={count} total={total} label={t('progress')} />,
  };
}
