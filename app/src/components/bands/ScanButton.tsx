import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import { Button, Notice } from '../common';
import type { ScanRequest } from './scan-feedback';
import { useBandScanner } from './useBandScanner';

/** Fills the free width of its row. When the device can't scan, a settings prompt takes its place. */
export function ScanButton(request: ScanRequest) {
  const t = useStrings('bands');
  const { canScan, action, sheet } = useBandScanner(request);
  if (!canScan) {
    return (
      <View style={styles.prompt}>
        <Notice icon="settings" text={t('settings.prompt')} onPress={action.onPress} />
      </View>
    );
  }
  return (
    <>
      <Button grow {...action} />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ prompt: { flexGrow: 1, flexShrink: 1 } });
