import type { RouteOutput } from '@bunkbell/core/common/route';
import { getOrderTitle } from '@bunkbell/core/medical/orders';
import type { MedicalProfile } from '@bunkbell/core/medical/profile';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { getFullName } from '@bunkbell/core/registration/child';
import { childRoutes } from '@bunkbell/core/registration/child-routes';
import { CardList, ListRow, PendingScreen, Pill, Section } from '../../components/common';
import { MedicalEditor } from '../../components/medical/MedicalEditor';
import { useStrings } from '../../i18n/useStrings';
import { useScreenParams } from '../../navigation/navigate';
import { useApiMutation, useApiQuery } from '../../services/api-hooks';

type MedicationReview = RouteOutput<typeof medicalRoutes.listMedicationReviews>['items'][number];

function ReviewPill({ review }: { review?: MedicationReview }) {
  const t = useStrings('medical');
  if (!review) return <Pill tone="info" icon="time" label={t('editor.requestStatus.waiting')} />;
  if (review.declineReason)
    return <Pill tone="danger" icon="close-circle" label={t('editor.requestStatus.declined')} />;
  if (review.isStopped) return <Pill tone="warning" icon="hand-left" label={t('editor.requestStatus.stopped')} />;
  return <Pill tone="good" icon="checkmark-circle" label={t('editor.requestStatus.confirmed')} />;
}

function RequestStatuses({ profile, reviews }: { profile: MedicalProfile; reviews?: MedicationReview[] }) {
  const t = useStrings('medical');
  if (!reviews || !profile.medications?.length) return null;
  return (
    <Section title={t('editor.requests')}>
      <CardList>
        {profile.medications.map((medication) => {
          const review = reviews.find(({ requestId }) => requestId === medication.id);
          return (
            <ListRow key={medication.id} title={getOrderTitle(medication)} subtitle={review?.declineReason}>
              <ReviewPill review={review} />
            </ListRow>
          );
        })}
      </CardList>
    </Section>
  );
}

export default function ChildMedicalScreen() {
  const t = useStrings('medical');
  const { childId: id } = useScreenParams<'ChildMedical'>();
  const child = useApiQuery(childRoutes.getChild, { id }).data;
  const profile = useApiQuery(medicalRoutes.getMedicalProfile, { id });
  const reviews = useApiQuery(medicalRoutes.listMedicationReviews, { id }).data?.items;
  const saveProfile = useApiMutation(medicalRoutes.updateMedicalProfile);
  if (!profile.data) return <PendingScreen gradient="medical" title={t('editor.title')} query={profile} />;

  return (
    <MedicalEditor childName={child && getFullName(child)} profile={profile.data} saveProfile={saveProfile}>
      <RequestStatuses profile={profile.data} reviews={reviews} />
    </MedicalEditor>
  );
}
