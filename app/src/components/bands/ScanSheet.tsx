import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { useStrings } from '../../i18n/useStrings';
import type { ScanHardware } from '../../services/bands-hardware';
import { useCampStore } from '../../store/camp-store';
import { useColors } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Button, Column, Icon, Notice, Row, Segmented, Sheet, Text, type IconName } from '../common';
import { AllergyFlag } from '../medical/AllergyFlag';
import { ChildAvatar } from '../registration/ChildAvatar';
import { QrScanner } from './QrScanner';
import type { ScanRequest } from './scan-feedback';
import { TagScanner } from './TagScanner';
import { useScanResults, type ScanResult } from './useScanResults';

type ScanMode = 'tag' | 'camera';

const RESULT_ICONS: Record<ScanResult['tone'], IconName> = {
  good: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'close-circle',
};

const useChosenModeStore = create<{ mode?: ScanMode }>(() => ({}));

/** Until the user chooses, a camp that has only printed bands gets the camera. */
function useScanMode({ nfcPort, hasCamera }: ScanHardware): ScanMode {
  const chosenMode = useChosenModeStore((state) => state.mode);
  const hasOnlyPrintedBands = useCampStore(({ rosters }) => {
    const hasKind = (kind: string) => rosters.some(({ bands }) => bands.some((band) => band.kind === kind));
    return !hasKind('tag') && hasKind('printed');
  });
  if (!nfcPort || !hasCamera) return hasCamera ? 'camera' : 'tag';
  return chosenMode ?? (hasOnlyPrintedBands ? 'camera' : 'tag');
}

function ResultCard({ result: { tone, title, message, child } }: { result: ScanResult }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Row role="status" style={[styles.result, { backgroundColor }]}>
      {child && <ChildAvatar child={child} size={64} />}
      <Column grow gap="xs">
        <Text variant="heading">{title}</Text>
        <Text variant="strong" color={tone}>
          {message}
        </Text>
        {child?.hasAllergy && <AllergyFlag />}
      </Column>
      <Icon name={RESULT_ICONS[tone]} color={tone} size={32} />
    </Row>
  );
}

interface ScanSheetProps {
  request: ScanRequest;
  hardware: ScanHardware;
  onClose: () => void;
}

export function ScanSheet({ request, hardware, onClose }: ScanSheetProps) {
  const t = useStrings('bands');
  const mode = useScanMode(hardware);
  const { result, handleReading, pendingConfirmation } = useScanResults(request, onClose);
  const { nfcPort, hasCamera, cameraState, isNfcOff } = hardware;

  const footer = pendingConfirmation ? (
    <>
      <Button variant="outline" label={t('common:cancel')} onPress={pendingConfirmation.cancel} />
      <Button grow label={pendingConfirmation.label} onPress={pendingConfirmation.confirm} />
    </>
  ) : (
    <Button
      grow
      variant="outline"
      label={t(request.isContinuous ? 'common:done' : 'common:cancel')}
      onPress={onClose}
    />
  );

  return (
    <Sheet title={t('scan.title')} onClose={onClose} footer={footer}>
      {result && <ResultCard result={result} />}
      {mode === 'camera' && <QrScanner hasPermission={cameraState === 'granted'} onReading={handleReading} />}
      {mode === 'tag' && nfcPort && (
        <TagScanner nfcPort={nfcPort} isPaused={pendingConfirmation !== undefined} onReading={handleReading} />
      )}
      {nfcPort && hasCamera && (
        <Segmented
          value={mode}
          onChange={(chosenMode) => useChosenModeStore.setState({ mode: chosenMode })}
          options={[
            { value: 'tag', label: t('scan.tagMode') },
            { value: 'camera', label: t('scan.cameraMode') },
          ]}
        />
      )}
      {(isNfcOff || cameraState === 'denied') && (
        <Notice
          tone="warning"
          icon="settings"
          text={t(isNfcOff ? 'settings.nfcOff' : 'settings.cameraOff')}
          onPress={() => void hardware.promptForSettings()}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ result: { minHeight: 96, padding: SPACING.lg, borderRadius: RADII.card } });
