import type { Board } from '@bunkbell/core/emergency/board';
import { formatElapsedTime } from '@bunkbell/core/emergency/duration';
import type { Emergency } from '@bunkbell/core/emergency/emergency';
import { Column, GlassCard, joinDetails, ProgressBar, Row, Text } from '../../../components/common';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import {
  describeMusterPoint,
  describeOutcome,
  getEmergencyTitle,
  TYPE_STYLES,
} from '../../../components/emergency/describe-emergency';
import { useStrings } from '../../../i18n/useStrings';
import { useBoardCounts } from '../../../services/emergency';
import { useNow } from '../../../services/sync';
import { useCampStore } from '../../../store/camp-store';
import type { ColorName } from '../../../theme/colors';
import { useColors } from '../../../theme/theme';

function Count({ value, label, color }: { value: number; label: string; color: ColorName }) {
  return (
    <Column gap="none">
      <Text variant="display" color={color}>
        {value}
      </Text>
      <Text variant="overline" color="white" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Column>
  );
}

function ElapsedTime({ startedAt }: { startedAt: string }) {
  const t = useStrings('emergency');
  const now = useNow(1000);
  return (
    <Text variant="caption" color="white" tabular maxFontSizeMultiplier={1.2}>
      {t('board.elapsed', { time: formatElapsedTime(startedAt, now) })}
    </Text>
  );
}

function CountsCard({ emergency, counts }: { emergency: Emergency; counts: Board['counts'] }) {
  const t = useStrings('emergency');
  const colors = useColors();
  return (
    <GlassCard>
      <Row accessible role="group" aria-label={t('board.counts', counts)} gap="sm" justify="space-between">
        <Count value={counts.safe} label={t('board.safe')} color="white" />
        <Count
          value={counts.unaccounted}
          label={t('board.unaccounted')}
          color={counts.unaccounted > 0 ? 'paleAmber' : 'white'}
        />
        <Text color="white" maxFontSizeMultiplier={1.2}>
          {t('board.ofTotal', counts)}
        </Text>
      </Row>
      <Row>
        <Column grow>
          <ProgressBar
            onGradient
            value={counts.safe}
            total={counts.total}
            label={t('board.safe')}
            fillColor={colors.white}
          />
        </Column>
        {!emergency.endedAt && <ElapsedTime startedAt={emergency.startedAt} />}
      </Row>
    </GlassCard>
  );
}

interface BoardHeaderProps {
  emergency: Emergency;
  sessionName: string;
  isSearching: boolean;
  onToggleSearch: () => void;
}

export function BoardHeader({ emergency, sessionName, isSearching, onToggleSearch }: BoardHeaderProps) {
  const t = useStrings('emergency');
  const counts = useBoardCounts(emergency);
  const hasSeveralSessions = useCampStore((camp) => camp.rosters.length > 1);
  const { type, endedAt } = emergency;
  const isResolved = endedAt !== null && (counts.unaccounted === 0 || emergency.status === 'filed');
  const instruction =
    type === 'lockdown' ? t('board.silent') : (describeMusterPoint(emergency) ?? t('instructions.evacuation'));
  const situation = endedAt ? isResolved && describeOutcome(emergency).label : instruction;
  return (
    <ScreenHeader
      title={getEmergencyTitle(emergency)}
      // While searching, the counts shrink to one line to leave room for the keyboard.
      subtitle={isSearching ? t('countSummary', counts) : joinDetails(hasSeveralSessions && sessionName, situation)}
      hero={!isSearching && <CountsCard emergency={emergency} counts={counts} />}
      gradient={isResolved ? 'navy' : TYPE_STYLES[type].gradient}
      actions={[
        {
          icon: isSearching ? 'close' : 'search',
          label: t(isSearching ? 'board.closeSearch' : 'board.search'),
          onPress: onToggleSearch,
        },
      ]}
    />
  );
}
