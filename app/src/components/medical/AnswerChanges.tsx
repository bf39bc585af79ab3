import {
  describeAnswer,
  listChangedQuestions,
  subtractAllergies,
  type MedicalAnswers,
} from '@bunkbell/core/medical/profile';
import { useStrings } from '../../i18n/useStrings';
import { Column, Pill, Row, Text } from '../common';

/** Each changed answer, with what it was before. */
export function AnswerChanges({ before, after }: { before: MedicalAnswers; after: MedicalAnswers }) {
  const t = useStrings('medical');
  const addedAllergies = subtractAllergies(after.allergies, before.allergies).join(', ');
  const removedAllergies = subtractAllergies(before.allergies, after.allergies).join(', ');
  return listChangedQuestions(before, after).map((question) => (
    <Column key={question} gap="xs">
      <Row wrap gap="sm">
        <Text variant="strong">{t(`questions.${question}`)}</Text>
        {question === 'allergies' && addedAllergies !== '' && (
          <Pill tone="danger" icon="flag" label={t('changes.addedAllergy', { allergies: addedAllergies })} />
        )}
        {question === 'allergies' && removedAllergies !== '' && (
          <Pill tone="warning" icon="warning" label={t('changes.removedAllergy', { allergies: removedAllergies })} />
        )}
      </Row>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="overline" color="softText">
            {t('changes.before')}
          </Text>
          <Text color="softText">{describeAnswer(before, question) || t('notAnswered')}</Text>
        </Column>
        <Column grow gap="none">
          <Text variant="overline" color="softText">
            {t('changes.after')}
          </Text>
          <Text>{describeAnswer(after, question) || t('notAnswered')}</Text>
        </Column>
      </Row>
    </Column>
  ));
}
