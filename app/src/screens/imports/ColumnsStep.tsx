import { IMPORT_FIELDS, type ImportChoices, type ImportColumn, type ImportField } from '@bunkbell/core/imports/schemas';
import { partition } from 'es-toolkit/array';
import { useState } from 'react';
import {
  Button,
  Card,
  Notice,
  Screen,
  Section,
  SelectField,
  showErrorToast,
  Text,
  TileGrid,
} from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { createImportDraft, type ImportDecision, type ImportDraft } from '../../services/imports';
import { QuestionCard } from './QuestionCard';
import { useStepHeader } from './useStepHeader';

interface ColumnListProps {
  title: string;
  text: string;
  columns: ImportColumn[];
  onChange: (index: number, field: ImportField) => void;
}

function ColumnList({ title, text, columns, onChange }: ColumnListProps) {
  const t = useStrings('imports');
  const options = IMPORT_FIELDS.map((value) => ({ value, label: t(`fields.${value}`) }));
  if (columns.length === 0) return null;
  return (
    <Section title={title}>
      <Text color="softText">{text}</Text>
      <TileGrid minTileWidth={260}>
        {columns.map(({ index, heading, example, field }) => (
          <Card key={index}>
            <SelectField
              label={heading}
              hint={example ? t('columns.example', { example }) : t('columns.empty')}
              options={options}
              value={field}
              onChange={(chosenField) => onChange(index, chosenField)}
            />
          </Card>
        ))}
      </TileGrid>
    </Section>
  );
}

interface ColumnsStepProps {
  initialDraft: ImportDraft;
  onBack: () => void;
  onConfirm: (draft: ImportDraft) => void;
}

export function ColumnsStep({ initialDraft, onBack, onConfirm }: ColumnsStepProps) {
  const t = useStrings('imports');
  const [draft, setDraft] = useState(initialDraft);
  const [isReading, setIsReading] = useState(false);
  const { file, decisions, preview } = draft;
  const header = useStepHeader('columns', file.name);
  const [nextQuestion] = preview.questions;
  const [ignoredColumns, usedColumns] = partition(preview.columns, ({ field }) => field === 'ignore');

  function applyDecisions(newDecisions: ImportDecision[]): void {
    if (isReading) return;
    setIsReading(true);
    createImportDraft(file, newDecisions)
      .then(setDraft)
      .catch(showErrorToast)
      .finally(() => setIsReading(false));
  }

  /** Later decisions are dropped, because they may depend on this answer. */
  function changeAnswer(index: number, choices: ImportChoices): void {
    applyDecisions([...decisions.slice(0, index), { ...decisions[index], choices }]);
  }

  function changeColumn(index: number, field: ImportField): void {
    applyDecisions([...decisions, { choices: { columns: [{ index, field }] } }]);
  }

  const footer = (
    <Button
      grow
      label={t(isReading ? 'columns.reading' : 'columns.confirm')}
      disabled={isReading || nextQuestion !== undefined}
      onPress={() => onConfirm(draft)}
    />
  );
  return (
    <Screen {...header} onBack={onBack} footer={footer}>
      {nextQuestion ? (
        <Notice tone="warning" icon="help-circle" text={t('columns.questions', { count: preview.questions.length })} />
      ) : (
        <Notice tone="good" text={t('columns.ready', { count: preview.rows.length })} />
      )}
      {decisions.map(
        ({ question, choices }, index) =>
          question && (
            <QuestionCard
              key={index}
              question={question}
              answer={choices}
              onAnswer={(answer) => changeAnswer(index, answer)}
            />
          ),
      )}
      {nextQuestion && (
        <QuestionCard
          question={nextQuestion}
          onAnswer={(choices) => applyDecisions([...decisions, { question: nextQuestion, choices }])}
        />
      )}
      <ColumnList
        title={t('columns.used')}
        text={t('columns.usedText')}
        columns={usedColumns}
        onChange={changeColumn}
      />
      <ColumnList
        title={t('columns.ignored')}
        text={t('columns.ignoredText')}
        columns={ignoredColumns.filter(({ example }) => example)}
        onChange={changeColumn}
      />
    </Screen>
  );
}
