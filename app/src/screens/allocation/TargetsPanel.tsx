import { ScrollView, StyleSheet } from 'react-native';
import { Section } from '../../components/common';
import { SPACING } from '../../theme/tokens';
import { MoveTargets, type MoveTargetsProps } from './MoveTargets';

/** Keeps every room or group in view beside the list, on a wide screen. */
export function TargetsPanel({ title, ...targetsProps }: MoveTargetsProps & { title: string }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Section title={title}>
        <MoveTargets key={targetsProps.kind} {...targetsProps} />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: '42%' },
  content: { paddingVertical: SPACING.lg, paddingRight: SPACING.xxl },
});
