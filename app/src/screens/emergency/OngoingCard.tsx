import { Button, Card, Column, IconTile, joinDetails, ProgressBar, Row, Text } from '../../components/common';
import { openBoard } from '../../components/emergency/board-navigation';
import { getEmergencyTitle, TYPE_STYLES } from '../../components/emergency/describe-emergency';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useBoardCounts, useSessionRoster, type LocalEmergency } from '../../services/emergency';
import { useIsBoardLive } from '../../services/emergency-channel';
import { RestartButtons } from './RestartButtons';

export function OngoingCard({ emergency }: { emergency: LocalEmergency }) {
  const t = useStrings('emergency');
  const { formatInstant } = useFormatters();
  const counts = useBoardCounts(emergency);
  const roster = useSessionRoster(emergency.sessionId);
  const isLive = useIsBoardLive(emergency.id);
  const isCoordinator = useHasRole('coordinator');
  const { icon, tone } = TYPE_STYLES[emergency.type];
  return (
    <Card>
      <Row>
        <IconTile name={icon} tone={tone} />
        <Column grow gap="none">
          <Text variant="heading">{getEmergencyTitle(emergency)}</Text>
          <Text variant="small" color="softText">
            {joinDetails(t('outcomes.ongoing'), roster?.session.name, formatInstant(emergency.startedAt))}
          </Text>
        </Column>
      </Row>
      <Column gap="xs">
        <ProgressBar value={counts.safe} total={counts.total} label={t('board.safe')} />
        <Text variant="smallStrong">{joinDetails(t('countSummary', counts), !isLive && t('bar.notLive'))}</Text>
      </Column>
      <Button variant="danger" label={t('openBoard')} onPress={() => openBoard(emergency.id)} />
      {isCoordinator && <RestartButtons emergency={emergency} />}
    </Card>
  );
}
