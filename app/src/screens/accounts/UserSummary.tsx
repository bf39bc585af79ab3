import { hasKnownName, type User } from '@bunkbell/core/accounts/schemas';
import type { ReactNode } from 'react';
import { Avatar, Column, GlassCard, Row, Text } from '../../components/common';

export function UserSummary({ user, children }: { user: User; children: ReactNode }) {
  return (
    <GlassCard>
      <Row gap="lg">
        <Avatar name={user.name} size={60} />
        <Column grow gap="xs">
          <Column gap="none">
            {hasKnownName(user) && (
              <Text variant="figure" color="white">
                {user.name}
              </Text>
            )}
            <Text selectable variant="small" color="softWhite">
              {user.email}
            </Text>
          </Column>
          {children}
        </Column>
      </Row>
    </GlassCard>
  );
}
