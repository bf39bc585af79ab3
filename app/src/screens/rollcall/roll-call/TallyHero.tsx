import type { RollCallTally } from '@bunkbell/core/rollcall/tally';
import { Column, ProgressBar, Row, Text } from '../../../components/common';
import { describeCounts } from '../../../components/rollcall/describe-roll-call';
import { useStrings } from '../../../i18n/useStrings';

/** Its height never changes with the counts, so that the rows below stay under the user's finger. */
export function TallyHero({ tally }: { tally: RollCallTally }) {
  const t = useStrings('rollcall');
  const total = tally.children.length;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text variant="small" color="softWhite" role="status">
          <Text variant="display" color="white">
            {tally.counts.marked}{' '}
          </Text>
          {t('ofMarked', { total })}
        </Text>
        <Column grow>
          <Text variant="small" color="softWhite" align="right" numberOfLines={2}>
            {describeCounts(tally)}
          </Text>
        </Column>
      </Row>
      <ProgressBar onGradient value={tally.counts.marked} total={total} label={t('rollCall')} />
    </Column>
  );
}
