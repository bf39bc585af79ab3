import type { FamilyBalance } from '@bunkbell/core/billing/balances';
import { countDaysBetween } from '@bunkbell/core/common/dates';
import { findNextStay, isPayable } from '@bunkbell/core/registration/family-overview';
import type { Child, FamilyRegistration } from '@bunkbell/core/registration/schemas';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, Column, GlassCard, Icon, joinDetails, Row, Text } from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import { useFamilyBalance } from '../../../services/billing';

const DISPLAY_CHARACTER_WIDTH = 23;
/** The margins around the figure, and the button beside it. */
const RESERVED_WIDTH = 150;

interface FigureCardProps {
  label: string;
  figure: string;
  caption: string;
  children?: ReactNode;
}

function FigureCard({ label, figure, caption, children }: FigureCardProps) {
  const { width, fontScale } = useWindowDimensions();
  const fitsDisplaySize = figure.length * DISPLAY_CHARACTER_WIDTH * fontScale <= width - RESERVED_WIDTH;
  return (
    <GlassCard>
      <Row>
        <Column grow gap="none">
          <Text variant="overline" color="softWhite">
            {label}
          </Text>
          <Text variant={fitsDisplaySize ? 'display' : 'title'} color="white" tabular={false}>
            {figure}
          </Text>
          <Text color="softWhite">{caption}</Text>
        </Column>
        {children}
      </Row>
    </GlassCard>
  );
}

function BalanceHighlight({ balance: { owedMinor, overdueMinor, dueDate, items } }: { balance: FamilyBalance }) {
  const t = useStrings('registration');
  const { formatMoney, formatDate } = useFormatters();
  const canPay = items.some(isPayable);

  function describeDueDate(): string {
    if (!canPay) return t('home.processing');
    if (overdueMinor > 0) return t('home.overdue', { amount: formatMoney(overdueMinor) });
    return dueDate ? t('home.dueBy', { date: formatDate(dueDate, 'dayMonth') }) : t('home.dueNow');
  }

  return (
    <FigureCard label={t('home.balanceOwed')} figure={formatMoney(owedMinor)} caption={describeDueDate()}>
      {canPay && <Button variant="accent" label={t('home.pay')} onPress={() => openScreen('Balance')} />}
    </FigureCard>
  );
}

function StayHighlight({ registration: { status, session } }: { registration: FamilyRegistration }) {
  const t = useStrings('registration');
  const { formatDate, getToday } = useFormatters();
  const isAtCamp = status === 'checkedIn';
  const date = isAtCamp ? session.endDate : session.startDate;
  const dayCount = countDaysBetween(getToday(), date);
  return (
    <FigureCard
      label={t(isAtCamp ? 'home.comingHome' : 'home.nextStay')}
      figure={dayCount > 0 ? t('home.inDays', { count: dayCount }) : t('common:today')}
      caption={joinDetails(session.name, formatDate(date, 'dayMonth'))}
    >
      <Icon name={isAtCamp ? 'home' : 'bonfire'} size={40} color="amber" />
    </FigureCard>
  );
}

function WelcomeHighlight() {
  const t = useStrings('registration');
  return (
    <GlassCard>
      <Column gap="lg">
        <Column gap="xs">
          <Text variant="title" color="white">
            {t('home.welcome.lead')}{' '}
            <Text variant="title" color="amber">
              {t('home.welcome.accent')}
            </Text>
          </Text>
          <Text color="softWhite">{t('home.welcome.text')}</Text>
        </Column>
        <Button variant="accent" icon="add" label={t('register.title')} onPress={() => openScreen('RegisterChild')} />
      </Column>
    </GlassCard>
  );
}

/** The one figure that matters most to the family now: what they owe, or else the next arrival or homecoming. */
export function HomeHighlight({ familyChildren }: { familyChildren: Child[] | undefined }) {
  const balance = useFamilyBalance().data;
  if (familyChildren?.length === 0) return <WelcomeHighlight />;
  if (!familyChildren || !balance) return null;
  if (balance.owedMinor > 0) return <BalanceHighlight balance={balance} />;
  const nextStay = findNextStay(familyChildren.flatMap((child) => child.registrations));
  return nextStay ? <StayHighlight registration={nextStay} /> : null;
}
