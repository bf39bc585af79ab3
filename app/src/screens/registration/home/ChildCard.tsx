import { getFullName } from '@bunkbell/core/registration/child';
import { listFeaturedRegistrations } from '@bunkbell/core/registration/family-overview';
import type { Child, FamilyRegistration } from '@bunkbell/core/registration/schemas';
import { Fragment } from 'react';
import { Card, Column, Divider, Icon, joinDetails, Row, Text, Touchable } from '../../../components/common';
import { ChildAvatar } from '../../../components/registration/ChildAvatar';
import { NextTaskNotice } from '../../../components/registration/NextTaskNotice';
import { StaySummary } from '../../../components/registration/StaySummary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useStrings } from '../../../i18n/useStrings';
import { openScreen } from '../../../navigation/navigate';

export function ChildCard({ child }: { child: Child }) {
  const t = useStrings('registration');
  const { formatDateRange } = useFormatters();
  const [firstRegistration, ...laterRegistrations] = listFeaturedRegistrations(child);
  const describeStay = ({ session }: FamilyRegistration) =>
    joinDetails(session.name, formatDateRange(session.startDate, session.endDate));

  return (
    <Card role="group" aria-label={getFullName(child)}>
      <Touchable onPress={() => openScreen('Child', { childId: child.id })}>
        <Column>
          <Row>
            <ChildAvatar child={child} size={48} />
            <Column grow gap="none">
              <Text variant="strong">{getFullName(child)}</Text>
              <Text variant="small" color="softText">
                {firstRegistration ? describeStay(firstRegistration) : t('stay.none')}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} />
          </Row>
          {firstRegistration && <StaySummary registration={firstRegistration} />}
          {laterRegistrations.map((registration) => (
            <Fragment key={registration.id}>
              <Divider />
              <Text variant="small" color="softText">
                {describeStay(registration)}
              </Text>
              <StaySummary registration={registration} />
            </Fragment>
          ))}
        </Column>
      </Touchable>
      <NextTaskNotice child={child} />
    </Card>
  );
}
