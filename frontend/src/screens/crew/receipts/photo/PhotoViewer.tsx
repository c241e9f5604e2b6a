import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../../../components/basics/IconButton';
import { DarkScreen } from './DarkScreen';
import { FullScreenModal } from './FullScreenModal';
import { useZoom } from './useZoom';

const BUTTON_ZOOM_FACTOR = 1.6;

export function PhotoViewer({ source, onClose }: { source: ImageSource; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, animatedStyle, zoomBy } = useZoom(viewport.width, viewport.height);

  const zoomButtons = (
    <>
      <IconButton
        icon="magnify-minus-outline"
        color="text"
        label={t('receiptPhoto.zoomOut')}
        onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
      />
      <IconButton
        icon="magnify-plus-outline"
        color="text"
        label={t('receiptPhoto.zoomIn')}
        onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
      />
    </>
  );
  return (
    <FullScreenModal label={t('receiptPhoto.title')} onClose={onClose}>
      <DarkScreen title={t('receiptPhoto.title')} accessory={zoomButtons} onClose={onClose}>
        <GestureDetector gesture={gesture}>
          <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
            <Animated.View style={[styles.content, animatedStyle]}>
              <Image
                source={source}
                accessibilityLabel={t('receiptPhoto.title')}
                contentFit="contain"
                allowDownscaling={false}
                style={styles.content}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </DarkScreen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  // A pointer on the image itself would start the browser's drag and drop.
  content: { flex: 1, pointerEvents: 'none' },
});
