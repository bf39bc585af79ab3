import { getFullName, isOutsideAgeRange } from '@bunkbell/core/registration/child';
import { officeRoutes } from '@bunkbell/core/registration/office-routes';
import { isMoveAllowed } from '@bunkbell/core/registration/status';
import { GuardiansCard } from '../../../components/accounts/GuardiansCard';
import { joinDetails, Notice, PendingScreen, Screen } from '../../../components/common';
import { describeAgeRange } from '../../../components/sessions/describe-session';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasRole } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../../navigation/navigate';
import { useApiQuery } from '../../../services/api-hooks';
import { CareSections } from './CareSections';
import { DecisionButtons } from './DecisionButtons';
import { DetailOverview } from './DetailOverview';
import { EraseChildButton } from './EraseChildButton';
import { HistorySection } from './HistorySection';

export default function RegistrationDetailScreen() {
  const t = useStrings('registration');
  const { registrationId } = useScreenParams<'RegistrationDetail'>();
  const { formatDateRange } = useFormatters();
  const isCoordinator = useHasRole('coordinator');
  const isAdmin = useHasRole('admin');
  const detailQuery = useApiQuery(officeRoutes.getRegistrationDetail, { id: registrationId });
  if (!detailQuery.data) return <PendingScreen title={t('detail.title')} query={detailQuery} />;
  const detail = detailQuery.data;
  const { child, session, age, care } = detail;

  return (
    <Screen
      title={getFullName(child)}
      subtitle={joinDetails(session.name, formatDateRange(session.startDate, session.endDate))}
      actions={[
        isCoordinator && {
          icon: 'mail-outline',
          label: t('detail.message'),
          onPress: () => openScreen('Compose', { parentId: detail.parent.id }),
        },
      ]}
      footer={isCoordinator && isMoveAllowed('cancel', detail.status) && <DecisionButtons detail={detail} />}
    >
      {isOutsideAgeRange(age, session) && (
        <Notice
          tone="warning"
          text={t('detail.outsideAgeRange', { name: child.firstName, age, range: describeAgeRange(session) })}
        />
      )}
      <DetailOverview detail={detail} />
      <GuardiansCard childId={child.id} />
      {care && <CareSections care={care} sessionConsents={session.consents} />}
      <HistorySection history={detail.history} />
      {isAdmin && detail.isErasable && <EraseChildButton child={child} />}
    </Screen>
  );
}
