import type { Emergency, EmergencyType } from '@bunkbell/core/emergency/emergency';
import type { Roster } from '@bunkbell/core/sync/roster';
import { t } from 'i18next';
import type { GradientName, Tone } from '../../theme/colors';
import type { IconName } from '../common';
import { getStaffName } from '../rollcall/describe-roll-call';

export const TYPE_STYLES: Record<EmergencyType, { icon: IconName; tone: Tone; gradient: GradientName }> = {
  evacuation: { icon: 'exit', tone: 'danger', gradient: 'emergency' },
  lockdown: { icon: 'lock-closed', tone: 'brand', gradient: 'lockdown' },
};

type Kind = Pick<Emergency, 'type' | 'isDrill'>;

/** "Evacuation drill". */
export function getEmergencyTitle({ type, isDrill }: Kind): string {
  return t(`emergency:${isDrill ? 'drillNames' : 'names'}.${type}`);
}

/** "evacuation drill", for use within a sentence. */
export function getEmergencyName(kind: Kind): string {
  return getEmergencyTitle(kind).toLowerCase();
}

export function describeMusterPoint({ musterPoint }: { musterPoint?: string | null }): string | undefined {
  return musterPoint ? t('emergency:musterAt', { place: musterPoint }) : undefined;
}

/** Empty until the session's roster has been downloaded. */
export function findStaffName(roster: Roster | undefined, userId: string | null): string {
  return roster && userId ? getStaffName(roster, userId) : '';
}

export function describeOutcome({ status, endReason, overrideReason }: Emergency): { label: string; tone: Tone } {
  if (!endReason) return { label: t('emergency:outcomes.ongoing'), tone: 'danger' };
  if (status === 'filed' && endReason !== 'stoodDown') return { label: t('emergency:outcomes.filed'), tone: 'brand' };
  if (overrideReason) return { label: t('emergency:outcomes.override'), tone: 'warning' };
  return { label: t(`emergency:outcomes.${endReason}`), tone: endReason === 'allClear' ? 'good' : 'brand' };
}
