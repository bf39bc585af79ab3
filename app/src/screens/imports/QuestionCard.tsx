import type { ImportChoices, ImportQuestion } from '@bunkbell/core/imports/schemas';
import { Column, joinDetails, Notice, RadioCard, SelectField, Text } from '../../components/common';

const MAX_RADIO_OPTIONS = 4;

interface QuestionCardProps {
  question: ImportQuestion;
  /** The `choices` of the selected option. */
  answer?: ImportChoices;
  onAnswer: (choices: ImportChoices) => void;
}

export function QuestionCard({ question: { kind, message, options }, answer, onAnswer }: QuestionCardProps) {
  if (options.length === 0) return <Notice tone="danger" text={message} />;
  // Encodings are told apart by their examples, so all are shown until one is chosen.
  const showsEveryOption = options.length <= MAX_RADIO_OPTIONS || (kind === 'encoding' && !answer);
  return (
    <Column gap="sm">
      <Text variant="strong">{message}</Text>
      {showsEveryOption ? (
        <Column gap="sm" role="radiogroup" aria-label={message}>
          {options.map(({ label, example, choices }, index) => (
            <RadioCard
              key={index}
              label={label}
              description={example}
              isSelected={choices === answer}
              onSelect={() => onAnswer(choices)}
            />
          ))}
        </Column>
      ) : (
        <SelectField
          hidesLabel
          label={message}
          options={options.map(({ label, example }, index) => ({
            value: String(index),
            label: joinDetails(label, example),
          }))}
          value={String(options.findIndex(({ choices }) => choices === answer))}
          onChange={(index) => onAnswer(options[Number(index)]?.choices ?? {})}
        />
      )}
    </Column>
  );
}
