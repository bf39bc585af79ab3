import type { Emergency, EmergencyForm } from '@bunkbell/core/emergency/emergency';
import { Button, confirmAction, Row } from '../../components/common';
import { openBoard } from '../../components/emergency/board-navigation';
import { getEmergencyName } from '../../components/emergency/describe-emergency';
import { useStrings } from '../../i18n/useStrings';
import { draftStart, recordStarts } from '../../services/emergency-commands';

/** "Count again" and "Switch type", which both replace `emergency` with a fresh one. */
export function RestartButtons({ emergency }: { emergency: Emergency }) {
  const t = useStrings('emergency');
  const switchedForm: EmergencyForm = {
    ...emergency,
    type: emergency.type === 'evacuation' ? 'lockdown' : 'evacuation',
  };
  const name = getEmergencyName(switchedForm);
  const choices = [
    { form: emergency, label: t('restart.countAgain'), title: t('restart.countAgainTitle') },
    { form: switchedForm, label: t('restart.switchTo', { name }), title: t('restart.switchTitle', { name }) },
  ];

  async function confirmRestart({ form, label, title }: (typeof choices)[number]): Promise<void> {
    const draft = draftStart(emergency.sessionId, form);
    if (!(await confirmAction({ title, text: t('restart.text'), confirmLabel: label, destructive: true }))) return;
    const [start] = await recordStarts([draft]);
    if (start) openBoard(start.id);
  }

  return (
    <Row wrap gap="sm">
      {choices.map((choice) => (
        <Button
          key={choice.label}
          compact
          grow
          variant="outline"
          label={choice.label}
          onPress={() => confirmRestart(choice)}
        />
      ))}
    </Row>
  );
}
