import type { Patient } from '@bunkbell/core/medical/patients';
import { describeAnswer, MEDICAL_QUESTIONS } from '@bunkbell/core/medical/profile';
import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { CardList, Checkbox, joinDetails, ListRow, Section, showErrorToast, Text } from '../../components/common';
import { QUESTION_ICONS } from '../../components/medical/QuestionCard';
import { CallButton } from '../../components/rollcall/CallButton';
import { useStrings } from '../../i18n/useStrings';
import { useSyncedMutation } from '../../services/medical';

export function RecordDetails({ patient }: { patient: Patient }) {
  const t = useStrings('medical');
  const setMustSeeMedic = useSyncedMutation(medicalRoutes.setMustSeeMedic);
  const guardians = patient.guardians.map((guardian) => ({ ...guardian, relationship: t('record.guardian') }));
  return (
    <>
      <CardList>
        {MEDICAL_QUESTIONS.filter((question) => question !== 'medications').map((question) => {
          const answer = describeAnswer(patient.profile, question);
          const { name, tone } = QUESTION_ICONS[question];
          return (
            <ListRow key={question} icon={name} tone={tone} title={t(`questions.${question}`)}>
              <Text selectable color={answer ? 'text' : 'warning'}>
                {answer || t('notAnswered')}
              </Text>
            </ListRow>
          );
        })}
      </CardList>
      <CardList>
        <Checkbox
          label={t('record.seeMedic')}
          description={t('record.seeMedicHint')}
          value={patient.profile.mustSeeMedic}
          onChange={(mustSeeMedic) =>
            void setMustSeeMedic({ id: patient.registrationId, mustSeeMedic }).catch(showErrorToast)
          }
        />
      </CardList>
      <Section title={t('record.contacts')}>
        <CardList>
          {[...guardians, ...patient.emergencyContacts].map(({ name, relationship, phone }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={joinDetails(relationship, phone)}
              controls={<CallButton person={{ name, phone }} />}
            />
          ))}
        </CardList>
      </Section>
    </>
  );
}
