import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../../components/basics/AppText';
import type { Command } from '../../../../components/basics/Button';
import { Icon } from '../../../../components/basics/Icon';
import { IconButton } from '../../../../components/basics/IconButton';
import { Touchable } from '../../../../components/basics/Touchable';
import { Column, Row } from '../../../../components/layouts/Stack';
import { ErrorNotice } from '../../../../components/states/ErrorNotice';
import { CONTROL_RADIUS, SCREEN_PADDING } from '../../../../constants/layout';
import { createThemedStyles, useColors } from '../../../../hooks/useColors';
import type { CameraHandle, CameraService } from '../../../../services/deviceInterfaces';
import { DarkScreen } from '../photo/DarkScreen';
import type { PhotoCapture } from './usePhotoCapture';
import { Viewfinder } from './Viewfinder';

function ShutterButton({ label, disabled, isLoading, onPress }: Command): ReactElement {
  const styles = useStyles();
  const { background } = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.shutterRing, disabled && styles.disabled]}
    >
      <View style={styles.shutter}>{isLoading && <ActivityIndicator aria-hidden color={background} />}</View>
    </Touchable>
  );
}

function SideButton({ label, icon, disabled, onPress }: Command): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={useStyles().sideButton}>
      {icon && <Icon name={icon} size={28} color="text" />}
      <AppText variant="label" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface ReceiptCameraProps {
  camera: CameraService;
  capture: PhotoCapture;
  /** Continues without a photo. */
  onSkip?: () => void;
  onClose: () => void;
}

export function ReceiptCamera({ camera, capture, onSkip, onClose }: ReceiptCameraProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
      color={isTorchOn ? 'warning' : 'text'}
      label={t(isTorchOn ? 'camera.turnLightOff' : 'camera.turnLightOn')}
      disabled={!isReady}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <DarkScreen title={t('receipts.add')} accessory={torchButton} onClose={onClose}>
      <Viewfinder camera={camera} ref={cameraRef} isTorchOn={isTorchOn} onReadyChange={setIsReady} />
      <Column style={styles.controls}>
        <ErrorNotice error={capture.error} />
        <Row>
          <Column fill>
            <SideButton
              icon="image-multiple-outline"
              label={t('camera.gallery')}
              disabled={capture.isPending}
              onPress={capture.pickPhoto}
            />
          </Column>
          <ShutterButton
            label={t('camera.takePhoto')}
            disabled={!isReady}
            isLoading={capture.isPending}
            onPress={() => cameraRef.current && capture.takePhoto(cameraRef.current)}
          />
          <Column fill>
            {onSkip && (
              <SideButton
                icon="keyboard-outline"
                label={t('camera.noPhoto')}
                disabled={capture.isPending}
                onPress={onSkip}
              />
            )}
          </Column>
        </Row>
      </Column>
    </DarkScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { padding: SCREEN_PADDING },
  shutterRing: { width: 80, height: 80, padding: 4, borderWidth: 4, borderRadius: 40, borderColor: colors.text },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: 32, backgroundColor: colors.text },
  disabled: { opacity: 0.35 },
  sideButton: { alignItems: 'center', gap: 4, padding: 8, borderRadius: CONTROL_RADIUS },
}));
