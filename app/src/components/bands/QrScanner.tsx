import { parseQrText, type BandReading } from '@bunkbell/core/bands/band-content';
import { lazy, Suspense, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import { loadCameraModule, requestCameraPermission } from '../../services/bands-hardware';
import { useDisplayStore } from '../../store/display-store';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Button, Column, IconButton, Notice, showErrorToast, Text } from '../common';

const QrCamera = lazy(loadCameraModule);

interface QrScannerProps {
  hasPermission: boolean;
  onReading: (reading: BandReading) => unknown;
}

export function QrScanner({ hasPermission, onReading }: QrScannerProps) {
  const t = useStrings('bands');
  const styles = useStyles();
  const isSilentMode = useDisplayStore((display) => display.isSilentMode);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasPermission) requestCameraPermission().catch(showErrorToast);
  }, [hasPermission]);

  if (hasFailed) return <Notice tone="danger" text={t('scan.cameraFailed')} onPress={() => setHasFailed(false)} />;
  return (
    <Column>
      <View style={styles.viewfinder}>
        {hasPermission && (
          <Suspense>
            <QrCamera
              isTorchOn={isTorchOn && !isSilentMode}
              onRead={(text) => onReading(parseQrText(text))}
              onError={() => setHasFailed(true)}
            />
          </Suspense>
        )}
        {hasPermission ? (
          <View style={styles.frame} />
        ) : (
          <Button variant="accent" label={t('scan.allowCamera')} onPress={requestCameraPermission} />
        )}
        {hasPermission && !isSilentMode && (
          <View style={styles.torch}>
            <IconButton
              variant={isTorchOn ? 'accent' : 'outline'}
              icon="flashlight"
              label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        )}
      </View>
      <Text color="softText" align="center">
        {t('scan.cameraPrompt')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    height: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.navy,
  },
  frame: { width: 168, height: 168, borderRadius: RADII.glass, borderWidth: 3, borderColor: colors.amber },
  torch: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
