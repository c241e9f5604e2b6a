import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/basics/AppText';
import { Button } from '../../../../components/basics/Button';
import { EmptyState } from '../../../../components/states/EmptyState';
import { CARD_RADIUS } from '../../../../constants/layout';
import { useServices } from '../../../../contexts/AppContext';
import { createThemedStyles } from '../../../../hooks/useColors';
import type { CameraPreviewProps, CameraService } from '../../../../services/deviceInterfaces';

interface ViewfinderProps extends Pick<CameraPreviewProps, 'ref' | 'isTorchOn'> {
  camera: CameraService;
  onReadyChange: (isReady: boolean) => void;
}

/** The camera's preview with a framing guide, or the reason why there is none. */
export function Viewfinder({ camera, ref, isTorchOn, onReadyChange }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSettings } = useServices();
  const [status, setStatus] = useState<'requesting' | 'granted' | 'denied' | 'failed'>('requesting');

  useEffect(() => {
    if (status !== 'requesting') return;
    camera.requestPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('failed'),
    );
  }, [camera, status]);

  function handleError(): void {
    setStatus('failed');
    onReadyChange(false);
  }

  if (status === 'denied' || status === 'failed') {
    const settingsAction =
      status === 'denied' && openSettings
        ? { label: t('common.openSettings'), onPress: () => void openSettings() }
        : undefined;
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <View>
          <EmptyState
            icon="camera-off-outline"
            title={t(`camera.${status}Title`)}
            message={t(`camera.${status}Message`)}
            action={settingsAction}
          />
        </View>
        <Button variant="text" label={t('common.retry')} onPress={() => setStatus('requesting')} />
      </ScrollView>
    );
  }
  return (
    <View style={styles.viewfinder}>
      {status === 'granted' && (
        <camera.Preview
          ref={ref}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
          onReady={() => onReadyChange(true)}
          onError={handleError}
        />
      )}
      <View style={styles.guide} />
      <View style={styles.hint}>
        <AppText variant="label" align="center">
          {t('camera.hint')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  failure: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 },
  viewfinder: { flex: 1, alignItems: 'center', gap: 12, padding: 16, paddingTop: 24 },
  guide: { flex: 1, width: '88%', maxWidth: 420, borderWidth: 3, borderRadius: CARD_RADIUS, borderColor: colors.text },
  hint: { paddingVertical: 8, paddingHorizontal: 16, borderRadius: CARD_RADIUS, backgroundColor: colors.background },
}));
