import type { MedicalQuestion } from '@bunkbell/core/medical/profile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Button, Card, Chip, Column, IconTile, Row, Text, type IconName } from '../common';

export const QUESTION_ICONS: Record<MedicalQuestion, { name: IconName; tone: Tone }> = {
  allergies: { name: 'flag', tone: 'danger' },
  conditions: { name: 'pulse', tone: 'info' },
  medications: { name: 'medkit', tone: 'good' },
  dietary: { name: 'restaurant', tone: 'warning' },
  gpDetails: { name: 'business', tone: 'brand' },
};

interface QuestionCardProps {
  question: MedicalQuestion;
  isNone: boolean;
  /** Hides "None", so that one press cannot erase an answer. */
  hasContent: boolean;
  onNoneChange: (isNone: boolean) => void;
  /** Runs when "Add" replaces "None". */
  onAdd?: () => void;
  children: ReactNode;
}

export function QuestionCard({ question, isNone, hasContent, onNoneChange, onAdd, children }: QuestionCardProps) {
  const t = useStrings('medical');
  const title = t(`questions.${question}`);

  function startAnswer(): void {
    onNoneChange(false);
    onAdd?.();
  }

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <IconTile {...QUESTION_ICONS[question]} size={44} />
        <Column grow>
          <Text variant="heading">{title}</Text>
        </Column>
        {!hasContent && <Chip label={t('form.none')} isSelected={isNone} onPress={() => onNoneChange(!isNone)} />}
      </Row>
      {isNone ? (
        <Row>
          <Button
            compact
            variant="text"
            icon="add"
            label={t(`form.add.${question}`)}
            onPress={startAnswer}
            style={styles.addButton}
          />
        </Row>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ addButton: { marginVertical: -SPACING.sm } });
