import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/basics/Icon';
import { CONTROL_RADIUS } from '../../../../constants/layout';
import { createThemedStyles } from '../../../../hooks/useColors';
import { usePhotoSource } from '../photo/usePhotoSource';
import type { ReceiptItem } from './receiptItem';

/** The icon shows for a receipt without a photo, and until the photo has loaded. */
export function ReceiptThumbnail({ item }: { item: ReceiptItem }): ReactElement {
  const source = usePhotoSource(item.thumbnailKey, item.photoFileName);
  return (
    <View aria-hidden style={useStyles().frame}>
      <Icon name="receipt-text-outline" color="onPrimaryContainer" />
      {source && <Image source={source} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
}));
