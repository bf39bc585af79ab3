import { getAgeOnDate } from '@bunkbell/core/common/dates';
import { isOutsideAgeRange } from '@bunkbell/core/registration/child';
import { countAvailablePlaces, type Session } from '@bunkbell/core/sessions/schemas';
import { ExtrasPicker } from '../../../components/billing/ExtrasPicker';
import { Notice } from '../../../components/common';
import { SessionOfferCard } from '../../../components/registration/SessionOfferCard';
import { SessionSelect } from '../../../components/sessions/SessionSelect';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import { useQuote } from './useQuote';
import type { StepProps } from './useRegistrationForm';

function ChosenSession({ form, session }: Pick<StepProps, 'form'> & { session: Session }) {
  const t = useStrings('registration');
  const { formatMoney } = useFormatters();
  const discount = useQuote({ form, session })?.lines.find((line) => line.purpose === 'siblingDiscount');
  const name = form.values.child.firstName.trim();
  const age = getAgeOnDate(form.values.child.dob, session.startDate);
  return (
    <>
      <SessionOfferCard session={session} />
      {countAvailablePlaces(session) === 0 && (
        <Notice
          tone="warning"
          icon="hourglass"
          text={t('session.full', { name, position: session.waitlistCount + 1 })}
        />
      )}
      {isOutsideAgeRange(age, session) && <Notice tone="warning" text={t('session.outsideAgeRange', { name, age })} />}
      <ExtrasPicker extras={session.extras} {...form.bindField('extraIds')} />
      {discount && (
        <Notice
          tone="good"
          icon="pricetag"
          text={t('session.discount', { amount: formatMoney(-discount.amountMinor) })}
        />
      )}
    </>
  );
}

export function SessionStep({ form, session, sessions }: StepProps) {
  return (
    <>
      <SessionSelect sessions={sessions} {...form.bindField('sessionId')} />
      {session && <ChosenSession form={form} session={session} />}
    </>
  );
}
