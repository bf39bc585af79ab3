import { WRITE_STEPS, type WriteStep } from '@bunkbell/core/bands/write-tag';
import { StyleSheet } from 'react-native';
import { BandTarget, type BandTargetProps } from '../../components/bands/BandTarget';
import { CardList, Column, Icon, ListRow, Text } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { SPACING } from '../../theme/tokens';
import type { WriteAttempt } from './useTagWriter';

const STEP_ICONS = {
  pending: { name: 'ellipse-outline', color: 'softText' },
  done: { name: 'checkmark-circle', color: 'good' },
  failed: { name: 'close-circle', color: 'danger' },
} as const;

function getStepState(step: WriteStep, attempt: WriteAttempt): keyof typeof STEP_ICONS {
  if (!attempt.step) return 'pending';
  if (attempt.outcome === 'done' || WRITE_STEPS.indexOf(step) < WRITE_STEPS.indexOf(attempt.step)) return 'done';
  return step === attempt.step && attempt.outcome ? 'failed' : 'pending';
}

function getTargetProps({ outcome }: WriteAttempt): BandTargetProps {
  if (!outcome || outcome === 'cancelled' || outcome === 'formatted') return {};
  if (outcome === 'done') return { tone: 'good', icon: 'checkmark' };
  if (outcome === 'lockFailed') return { tone: 'warning', icon: 'lock-open' };
  return { tone: 'danger', icon: outcome === 'locked' ? 'lock-closed' : 'close' };
}

interface WriteProgressProps {
  attempt: WriteAttempt;
  name: string;
  hasUnlockedTag: boolean;
}

function getMessageKey({ attempt: { outcome, step }, hasUnlockedTag }: WriteProgressProps) {
  if (outcome) return outcome === 'done' ? 'writer.done' : (`failure.${outcome}` as const);
  if (step) return 'writer.writing';
  return hasUnlockedTag ? 'writer.waitingForLock' : 'writer.waiting';
}

export function WriteProgress(props: WriteProgressProps) {
  const t = useStrings('bands');
  const { attempt, name } = props;
  const messageKey = getMessageKey(props);
  const stepNotes = {
    write: null,
    readBack: getStepState('readBack', attempt) === 'done' ? t('writer.steps.matches') : null,
    lock: t('writer.steps.permanent'),
  };
  return (
    <>
      <Column align="center" style={styles.target}>
        <BandTarget {...getTargetProps(attempt)} />
        <Column gap="none" role="status" aria-live="polite">
          <Text variant="heading" align="center">
            {t(`${messageKey}.title`)}
          </Text>
          <Text variant="small" color="softText" align="center">
            {t(`${messageKey}.text`, { name })}
          </Text>
        </Column>
      </Column>
      <CardList>
        {WRITE_STEPS.map((step) => (
          <ListRow
            key={step}
            leading={<Icon size={26} {...STEP_ICONS[getStepState(step, attempt)]} />}
            title={t(`writer.steps.${step}`, { name })}
            subtitle={stepNotes[step]}
          />
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({ target: { paddingVertical: SPACING.sm } });
