import { Column, ProgressBar, Text } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';

const IMPORT_STEPS = ['file', 'columns', 'preview', 'result'] as const;

/** The header props of one step of the import. */
export function useStepHeader(step: (typeof IMPORT_STEPS)[number], fileName?: string) {
  const t = useStrings('imports');
  const stepNumber = IMPORT_STEPS.indexOf(step) + 1;
  const progressText = t('progress', { stepNumber, stepCount: IMPORT_STEPS.length });
  const hero = (
    <Column gap="sm">
      <Text variant="overline" color="softWhite">
        {progressText}
      </Text>
      <ProgressBar onGradient value={stepNumber} total={IMPORT_STEPS.length} label={progressText} />
      <Text variant="figure" color="white" role="heading" aria-level={2}>
        {t(`${step}.titleStart`)}{' '}
        <Text variant="figure" color="amber">
          {t(`${step}.titleEnd`)}
        </Text>
      </Text>
    </Column>
  );
  return { title: t('title'), subtitle: fileName, hero };
}
