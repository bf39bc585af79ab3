import { getNextTask, type FamilyTask } from '@bunkbell/core/registration/family-overview';
import type { Child } from '@bunkbell/core/registration/schemas';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import type { Tone } from '../../theme/colors';
import { Notice, type IconName } from '../common';

const TASK_STYLES: Record<FamilyTask['kind'], { tone: Tone; icon: IconName }> = {
  medical: { tone: 'warning', icon: 'medkit' },
  consents: { tone: 'warning', icon: 'document-text' },
  contacts: { tone: 'warning', icon: 'call' },
  pay: { tone: 'info', icon: 'wallet' },
  register: { tone: 'brand', icon: 'bonfire' },
};

function openTask(task: FamilyTask, childId: string): void {
  switch (task.kind) {
    case 'medical':
      return openScreen('ChildMedical', { childId });
    case 'consents':
      return openScreen('ChildConsents', { childId, registrationId: task.registrationId });
    case 'contacts':
      return openScreen('ChildContacts', { childId });
    case 'pay':
      return openScreen('RegistrationBalance', { registrationId: task.registrationId });
    case 'register':
      return openScreen('RegisterChild', { childId });
  }
}

/** The next thing that the guardians have to do for `child`, if there is one. */
export function NextTaskNotice({ child }: { child: Child }) {
  const t = useStrings('registration');
  const task = getNextTask(child);
  if (!task) return null;
  return <Notice text={t(`tasks.${task.kind}`)} {...TASK_STYLES[task.kind]} onPress={() => openTask(task, child.id)} />;
}
