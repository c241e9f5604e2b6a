import { DARK_COLORS } from '@finish-tally/core/brand';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../../components/basics/AppText';
import { IconButton } from '../../../../components/basics/IconButton';
import { Row } from '../../../../components/layouts/Stack';
import { DARK_THEME } from '../../../../constants/theme';

interface DarkScreenProps {
  title: string;
  /** IconButtons, after the title. */
  accessory: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of the camera and the photo viewer, which are dark in both themes. */
export function DarkScreen({ title, accessory, onClose, children }: DarkScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider theme={DARK_THEME}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row gap={4} style={styles.bar}>
          <IconButton icon="close" color="text" label={t('common.close')} onPress={onClose} />
          <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
        {children}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  bar: { minHeight: 56, paddingHorizontal: 4 },
  title: { flex: 1 },
});
