import type { Receipt } from '@finish-tally/core/schemas/receipt';
import { clamp } from 'es-toolkit/math';
import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Command } from '../../../../components/basics/Button';
import { Icon } from '../../../../components/basics/Icon';
import { Pill } from '../../../../components/basics/Pill';
import { Touchable } from '../../../../components/basics/Touchable';
import { CARD_RADIUS, MIN_TOUCH_SIZE } from '../../../../constants/layout';
import { createThemedStyles } from '../../../../hooks/useColors';
import { useIsDesktop } from '../../../../hooks/useIsDesktop';
import { PhotoViewer } from './PhotoViewer';

const PHONE_FRAME_HEIGHT = 260;
const DESKTOP_FRAME_HEIGHT = 560;
/** Where the total sits in a frame that crops the photo, as a fraction of the frame's height. */
const TOTAL_POSITION = 0.75;
const OUTLINE_MARGIN = 7;

type Rectangle = NonNullable<Receipt['amountRegion']>;
type Size = Pick<Rectangle, 'width' | 'height'>;

/** Centers the image in the frame. One that is taller than the frame is shifted until `amountRegion` shows. */
function positionImage(frame: Size, { width, height }: Size, amountRegion?: Rectangle | null): Rectangle {
  const overflow = height - frame.height;
  const hiddenHeight =
    amountRegion && overflow > 0
      ? clamp(amountRegion.top * height - TOTAL_POSITION * frame.height, 0, overflow)
      : overflow / 2;
  return { left: (frame.width - width) / 2, top: -hiddenHeight, width, height };
}

function positionOutline(image: Size, region: Rectangle): ViewStyle {
  return {
    left: region.left * image.width - OUTLINE_MARGIN,
    top: region.top * image.height - OUTLINE_MARGIN / 2,
    width: region.width * image.width + 2 * OUTLINE_MARGIN,
    height: region.height * image.height + OUTLINE_MARGIN,
  };
}

interface ReceiptPhotoProps {
  source: ImageSource | null;
  /** Undefined while the photo is only on the phone. */
  receipt?: Receipt;
  action?: Command;
}

/** The photo with the total that was read outlined. A press opens it for zooming. */
export function ReceiptPhoto({ source, receipt, action }: ReceiptPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const [frameWidth, setFrameWidth] = useState(0);
  const [loadedAspectRatio, setLoadedAspectRatio] = useState(3 / 4);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  const frame = { width: frameWidth, height: isDesktop ? DESKTOP_FRAME_HEIGHT : PHONE_FRAME_HEIGHT };
  const aspectRatio = receipt?.imageAspectRatio ?? loadedAspectRatio;
  const imageWidth = isDesktop ? Math.min(frame.width, frame.height * aspectRatio) : frame.width;
  const image = positionImage(frame, { width: imageWidth, height: imageWidth / aspectRatio }, receipt?.amountRegion);

  return (
    <View onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      <Touchable
        aria-label={t('receiptPhoto.enlarge')}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { height: frame.height }]}
      >
        <Icon name="image-outline" size={48} />
        <View style={[styles.image, image]}>
          <Image
            source={source}
            accessibilityLabel={t('receiptPhoto.title')}
            style={StyleSheet.absoluteFill}
            onLoad={(event) => setLoadedAspectRatio(event.source.width / event.source.height)}
          />
          {receipt?.amountRegion && (
            <View
              style={[
                styles.outline,
                receipt.isReadingVerified && styles.verifiedOutline,
                positionOutline(image, receipt.amountRegion),
              ]}
            />
          )}
        </View>
        <View style={styles.zoomBadge}>
          <Icon name="magnify-plus-outline" size={20} color="onHeader" />
        </View>
      </Touchable>
      {action && (
        <Touchable
          aria-label={action.label}
          disabled={action.disabled || action.isLoading}
          onPress={action.onPress}
          style={styles.action}
        >
          <Pill tone="info" icon={action.icon} label={action.label} />
        </Touchable>
      )}
      {isViewerOpen && source && <PhotoViewer source={source} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: CARD_RADIUS, backgroundColor: colors.divider },
  image: { position: 'absolute' },
  outline: { position: 'absolute', borderWidth: 3, borderRadius: 8, borderColor: colors.materials },
  verifiedOutline: { borderColor: colors.margin },
  zoomBadge: {
    position: 'absolute',
    top: 12,
    right: 12,
    padding: 6,
    borderRadius: 16,
    backgroundColor: colors.backdrop,
  },
  action: {
    position: 'absolute',
    right: 4,
    bottom: 0,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
}));
