import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';
import { Row } from '../layouts/Stack';

interface SheetProps {
  title: string;
  /** Also called by Android's back button, the Escape key and a tap outside. */
  onClose: () => void;
  /** True when `children` scrolls by itself, as a FlatList does. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a desktop. It is open while it is mounted. */
export function Sheet({ title, onClose, hasOwnScroll, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} style={[StyleSheet.absoluteFill, styles.backdrop]} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, isDesktop && styles.centered]}
      >
        <View style={[styles.sheet, isDesktop && styles.dialog, { paddingBottom: insets.bottom }]}>
          <Row style={styles.header}>
            <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {hasOwnScroll ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '88%',
    overflow: 'hidden',
    borderTopLeftRadius: HEADER_RADIUS,
    borderTopRightRadius: HEADER_RADIUS,
    backgroundColor: colors.surface,
  },
  dialog: { width: 480, borderRadius: HEADER_RADIUS },
  header: { paddingTop: 12, paddingLeft: SCREEN_PADDING + 4, paddingRight: 8 },
  title: { flex: 1 },
  content: { gap: 12, padding: SCREEN_PADDING + 4, paddingTop: 4 },
}));
