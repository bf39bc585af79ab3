import { Button, CardList, Column, ListRow, RadioCard, Row, Section } from '@bunkbell/app/src/components/common';
import { useState } from 'react';
import type { NextPaymentMode, PaymentControlsState } from '../payment-controls';
import { callDevRoute, useDevRoute } from './dev-api';

const MODES: { nextMode: NextPaymentMode; label: string; description: string }[] = [
  { nextMode: 'immediate', label: 'Answer at once', description: 'Captures any amount, and declines 13.00' },
  { nextMode: 'hold', label: 'Hold as pending', description: 'Shows Processing until you finish it here' },
  { nextMode: 'checkout', label: 'Use a checkout page', description: 'Sends the parent to a test page and back' },
];

export function PaymentControls() {
  const initialState = useDevRoute<PaymentControlsState>('/payments');
  const [changedState, setChangedState] = useState<PaymentControlsState>();
  const state = changedState ?? initialState;
  if (!state) return null;

  async function sendCommand(command: 'mode' | 'finish', body: object): Promise<void> {
    setChangedState(await callDevRoute<PaymentControlsState>(`/payments/${command}`, body));
  }

  return (
    <Column>
      <Section title="Next payment">
        {MODES.map(({ nextMode, ...text }) => (
          <RadioCard
            key={nextMode}
            {...text}
            isSelected={state.nextMode === nextMode}
            onSelect={() => void sendCommand('mode', { nextMode })}
          />
        ))}
      </Section>
      <CardList>
        {state.heldPayments.map(({ providerRef, amountText }) => (
          <ListRow
            key={providerRef}
            title={amountText}
            subtitle="Held"
            controls={
              <Row gap="sm">
                <Button
                  compact
                  variant="dangerOutline"
                  label="Decline"
                  onPress={() => sendCommand('finish', { providerRef, status: 'failed' })}
                />
                <Button
                  compact
                  variant="good"
                  label="Capture"
                  onPress={() => sendCommand('finish', { providerRef, status: 'captured' })}
                />
              </Row>
            }
          />
        ))}
      </CardList>
    </Column>
  );
}
