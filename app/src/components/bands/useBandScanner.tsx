import { useState } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { useScanHardware } from '../../services/bands-hardware';
import type { HeaderAction } from '../common/ScreenHeader';
import type { ScanRequest } from './scan-feedback';
import { ScanSheet } from './ScanSheet';

/** `action` opens `sheet`, which the screen must render. When the device can't scan, it prompts for settings. */
export function useBandScanner(request: ScanRequest) {
  const t = useStrings('bands');
  const hardware = useScanHardware();
  const [isOpen, setIsOpen] = useState(false);
  const { canScan } = hardware;
  if (isOpen && !canScan) setIsOpen(false);

  const action: HeaderAction = canScan
    ? { icon: 'scan', label: t('scan.action'), onPress: () => setIsOpen(true) }
    : { icon: 'settings-outline', label: t('settings.action'), onPress: hardware.promptForSettings };
  const sheet = isOpen && <ScanSheet request={request} hardware={hardware} onClose={() => setIsOpen(false)} />;
  return { canScan, action, sheet };
}
