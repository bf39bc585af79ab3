import { getNextTask, listAvailableSessions, type FamilyTask } from '@bunkbell/core/registration/family-overview';
import type { Child } from '@bunkbell/core/registration/schemas';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useSessions } from '../../services/sessions';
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

function TaskNotice({ task, child }: { task: FamilyTask; child: Child }) {
  const t = useStrings('registration');
  return <Notice text={t(`tasks.${task.kind}`)} {...TASK_STYLES[task.kind]} onPress={() => openTask(task, child.id)} />;
}

/** A component of its own, so that sessions are fetched only for a child who is not registered. */
function RegisterNotice({ child }: { child: Child }) {
  const availableSessions = listAvailableSessions(useSessions().data ?? [], child);
  return availableSessions.length > 0 && <TaskNotice task={{ kind: 'register' }} child={child} />;
}

/** The next thing that the guardians have to do for `child`, if there is one. */
export function NextTaskNotice({ child }: { child: Child }) {
  const task = getNextTask(child);
  if (!task) return null;
  return task.kind === 'register' ? <RegisterNotice child={child} /> : <TaskNotice task={task} child={child} />;
}
