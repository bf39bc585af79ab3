import { OFFICE_ROLES } from '@bunkbell/core/accounts/roles';
import { accountsRoutes } from '@bunkbell/core/accounts/routes';
import { SETUP_STEPS, type Setup, type SetupStep } from '@bunkbell/core/accounts/schemas';
import { useHasRole } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { useApiQuery } from '../../services/api-hooks';
import { Card, Column, ListRow, ProgressBar, Text, type IconName } from '../common';

interface StepDefinition {
  icon: IconName;
  role: 'admin' | 'coordinator';
  needsSession?: boolean;
  openStep: (sessionId: string) => void;
}

const STEPS: Record<SetupStep, StepDefinition> = {
  contact: { icon: 'call', role: 'admin', openStep: () => openScreen('OrganisationSettings') },
  session: { icon: 'calendar', role: 'coordinator', openStep: () => openScreen('SessionCreate') },
  fees: {
    icon: 'wallet',
    role: 'admin',
    needsSession: true,
    openStep: (sessionId) => openScreen('SessionFees', { sessionId }),
  },
  team: { icon: 'id-card', role: 'admin', openStep: () => openScreen('People', { invite: 'staff' }) },
  families: { icon: 'people', role: 'admin', openStep: () => openScreen('People') },
  open: {
    icon: 'flag',
    role: 'coordinator',
    needsSession: true,
    openStep: (sessionId) => openScreen('SessionDetail', { sessionId }),
  },
};

function SetupStepRow({ step, setup }: { step: SetupStep; setup: Setup }) {
  const t = useStrings('accounts');
  const { icon, role, needsSession, openStep } = STEPS[step];
  const hasRole = useHasRole(role);
  const title = t(`setup.steps.${step}.title`);
  if (setup.completedSteps.includes(step))
    return <ListRow icon="checkmark" tone="good" title={title} subtitle={t('common:done')} />;
  if (!hasRole) return <ListRow icon={icon} title={title} subtitle={t(`setup.needsRole.${role}`)} />;
  if (needsSession && !setup.firstSessionId)
    return <ListRow icon={icon} title={title} subtitle={t('setup.needsSession')} />;
  return (
    <ListRow
      icon={icon}
      tone="warning"
      title={title}
      subtitle={t(`setup.steps.${step}.text`)}
      onPress={() => openStep(setup.firstSessionId ?? '')}
    />
  );
}

/** The office's steps to a first open session. It renders nothing for other roles, or once a session has opened. */
export function SetupChecklist() {
  const t = useStrings('accounts');
  const setup = useApiQuery(accountsRoutes.getSetup, useHasRole(...OFFICE_ROLES) ? {} : null).data;
  if (!setup || setup.completedSteps.includes('open')) return null;
  const completedCount = setup.completedSteps.length;
  const progressText = t('setup.progress', { completedCount, stepCount: SETUP_STEPS.length });
  return (
    <Card>
      <Column gap="none">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('setup.title')}
        </Text>
        <Text variant="small" color="softText">
          {progressText}
        </Text>
      </Column>
      <ProgressBar value={completedCount} total={SETUP_STEPS.length} label={progressText} />
      <Column gap="none">
        {SETUP_STEPS.map((step) => (
          <SetupStepRow key={step} step={step} setup={setup} />
        ))}
      </Column>
    </Card>
  );
}
