import { Icon, IconButton, Row, Segmented, Text, Touchable } from '@bunkbell/app/src/components/common';
import { createStyles } from '@bunkbell/app/src/theme/theme';
import { RADII, SHADOWS, SPACING } from '@bunkbell/app/src/theme/tokens';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { DemoLogins } from './DemoLogins';
import { Inbox } from './Inbox';
import { PaymentControls } from './PaymentControls';

const TABS = [
  { value: 'logins', label: 'Demo logins' },
  { value: 'inbox', label: 'Inbox' },
  { value: 'payments', label: 'Payments' },
] as const;

/** A drawer of dev tools. Closed, it is a narrow handle inside the screens' right margin. */
export function DevPanel() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('logins');
  const closePanel = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Touchable
        testID="dev-handle"
        aria-label="Dev panel"
        hitSlop={{ left: 8 }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="construct" size={12} color="navy" />
      </Touchable>
    );
  }
  return (
    <View style={styles.panel}>
      <Row justify="space-between">
        <Text variant="figure">Dev panel</Text>
        <IconButton icon="close" label="Close dev panel" onPress={closePanel} />
      </Row>
      <Segmented options={TABS} value={tab} onChange={setTab} />
      <ScrollView>
        {tab === 'logins' && <DemoLogins onDone={closePanel} />}
        {tab === 'inbox' && <Inbox onDone={closePanel} />}
        {tab === 'payments' && <PaymentControls />}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 15,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.field,
    borderBottomLeftRadius: RADII.field,
    backgroundColor: colors.amber,
  },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 380,
    maxWidth: '100%',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: 56,
    backgroundColor: colors.ground,
    boxShadow: SHADOWS.floating,
  },
}));
