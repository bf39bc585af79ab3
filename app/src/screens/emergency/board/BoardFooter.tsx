import type { Board } from '@bunkbell/core/emergency/board';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { useState } from 'react';
import type { ScanFeedback } from '../../../components/bands/scan-feedback';
import { ScanButton } from '../../../components/bands/ScanButton';
import { Button } from '../../../components/common';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';
import type { LocalEmergency } from '../../../services/emergency';
import { markChildSafe } from '../../../services/emergency-commands';
import { EndSheet } from './EndSheet';

export function BoardFooter(props: { emergency: LocalEmergency; roster: Roster; board: Board }) {
  const { emergency, board } = props;
  const t = useStrings('emergency');
  const { user } = useProfile();
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);

  async function markScannedChild(child: RosterChild): Promise<ScanFeedback> {
    const safeMarks = board.safeMarksByChildId.get(child.id);
    // A second person's sighting is recorded too, because the first may be withdrawn.
    if (!safeMarks?.some(({ byUserId }) => byUserId === user.id)) await markChildSafe(emergency, child.id);
    return safeMarks
      ? { tone: 'info', message: t('board.alreadySafe') }
      : { tone: 'good', message: t('board.scannedSafe') };
  }

  if (emergency.endedAt) {
    const openReport = () => openScreen('EmergencyReport', { emergencyId: emergency.id });
    return <Button grow variant="secondary" icon="document-text" label={t('board.viewReport')} onPress={openReport} />;
  }
  const mayEnd = emergency.status === 'active' && user.roles.includes('coordinator');
  return (
    <>
      <ScanButton isContinuous sessionId={emergency.sessionId} onScan={markScannedChild} />
      {mayEnd && <Button variant="outline" label={t('end.title')} onPress={() => setIsEndSheetOpen(true)} />}
      {isEndSheetOpen && <EndSheet {...props} onClose={() => setIsEndSheetOpen(false)} />}
    </>
  );
}
