import type { BalanceSummary } from '@bunkbell/core/billing/balances';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { GlassCard, joinDetails, Pill, ProgressBar, Text } from '../common';
import { HeroFigure } from './HeroFigure';

type HeroTotals = Pick<BalanceSummary, 'balanceMinor' | 'chargedMinor' | 'paidMinor' | 'overdueMinor' | 'dueDate'>;

export function BalanceHero({ totals, isWaitlisted }: { totals: HeroTotals; isWaitlisted: boolean }) {
  const t = useStrings('billing');
  const { formatMoney, formatDate } = useFormatters();
  const { balanceMinor, chargedMinor, paidMinor, overdueMinor, dueDate } = totals;

  if (isWaitlisted) {
    return (
      <GlassCard>
        <Text variant="title" color="white">
          {t('state.nothingToPay')}
        </Text>
        <Text variant="small" color="softWhite">
          {t('hero.waitlisted')}
        </Text>
      </GlassCard>
    );
  }

  const date = dueDate && formatDate(dueDate, 'dayMonth');
  const progressText = t('hero.progress', { paid: formatMoney(paidMinor), charged: formatMoney(chargedMinor) });
  const caption = joinDetails(
    chargedMinor > 0 && balanceMinor >= 0 && progressText,
    balanceMinor < 0 && t('hero.credit', { amount: formatMoney(-balanceMinor) }),
    overdueMinor === 0 && date && t('hero.dueBy', { date }),
  );
  return (
    <GlassCard>
      {balanceMinor > 0 ? (
        <HeroFigure label={t('hero.owed')} value={formatMoney(balanceMinor)} />
      ) : (
        <HeroFigure label={t('title')} value={t('state.paid')} />
      )}
      {chargedMinor > 0 && <ProgressBar onGradient value={paidMinor} total={chargedMinor} label={progressText} />}
      <Text variant="small" color="softWhite">
        {caption || t('hero.noCharges')}
      </Text>
      {overdueMinor > 0 && (
        <Pill
          tone="danger"
          icon="alert-circle"
          label={t('hero.overdue', { amount: formatMoney(overdueMinor), date: date ?? '' })}
        />
      )}
    </GlassCard>
  );
}
