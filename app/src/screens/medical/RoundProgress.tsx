import { Column, ProgressBar, Text } from '../../components/common';
import { useStrings } from '../../i18n/useStrings';
import { useIsWide } from '../../theme/theme';

export function RoundProgress({ recordedCount, totalCount }: { recordedCount: number; totalCount: number }) {
  const t = useStrings('medical');
  const isWide = useIsWide();
  const label = t('round.progressLabel');
  return (
    <Column gap="sm">
      {isWide && (
        <Column gap="none">
          <Text variant="overline" color="softWhite">
            {label}
          </Text>
          <Text variant="title" color="white">
            {t('round.fraction', { recordedCount, totalCount })}
          </Text>
        </Column>
      )}
      <ProgressBar onGradient label={label} value={recordedCount} total={totalCount} />
    </Column>
  );
}
