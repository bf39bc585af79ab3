import type { Stay } from '@bunkbell/core/arrivals/schemas';
import { getFullName } from '@bunkbell/core/registration/child';
import type { ReactNode } from 'react';
import { Card, Column, joinDetails, Row, Text } from '../../components/common';
import { AllergyFlag } from '../../components/medical/AllergyFlag';
import { ChildAvatar } from '../../components/registration/ChildAvatar';
import { useStrings } from '../../i18n/useStrings';

/** The child's card. `children` are its notices. */
export function StaySummary({ stay, children }: { stay: Stay; children?: ReactNode }) {
  const t = useStrings('arrivals');
  return (
    <Card>
      <Row>
        <ChildAvatar child={stay.child} size={56} />
        <Column grow gap="xs">
          <Text variant="heading">{getFullName(stay.child)}</Text>
          <Text variant="small" color="softText">
            {joinDetails(stay.groupName ?? t('flags.noGroup'), stay.roomName ?? t('flags.noRoom'))}
          </Text>
          {stay.hasAllergy && <AllergyFlag />}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
