import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/basics/AppText';
import { Logo } from '../../components/basics/Logo';
import { Card } from '../../components/layouts/Card';
import { Column } from '../../components/layouts/Stack';
import { createThemedStyles } from '../../hooks/useColors';
import { useIsDesktop } from '../../hooks/useIsDesktop';

/** Keeps the submit button, under the focused field, above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

/** The brand above an overlapping card on a phone, and beside it on a desktop. */
export function AuthLayout({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      role="main"
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, isDesktop && styles.desktopContent]}
    >
      <Column
        gap={8}
        align="center"
        justify="center"
        style={[styles.brand, isDesktop ? styles.desktopHalf : styles.curved, { paddingTop: insets.top + 56 }]}
      >
        <Logo size={76} />
        <AppText role="heading" variant="display" color="onHeader" style={styles.name}>
          Finish Tally
        </AppText>
        <AppText color="onHeader" align="center">
          {t('auth.tagline')}
        </AppText>
      </Column>
      <Column
        gap={24}
        align="center"
        style={[
          styles.form,
          isDesktop ? styles.desktopHalf : styles.overlapping,
          { paddingBottom: insets.bottom + 24 },
        ]}
      >
        <Card style={[styles.panel, styles.card]}>{children}</Card>
        <Column gap={8} style={styles.panel}>
          {footer}
        </Column>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  desktopContent: { flexDirection: 'row' },
  desktopHalf: { flex: 1, justifyContent: 'center' },
  brand: { paddingHorizontal: 20, paddingBottom: 96, backgroundColor: colors.header },
  curved: { borderBottomLeftRadius: 56, borderBottomRightRadius: 56 },
  name: { fontSize: 32, lineHeight: 42 },
  form: { paddingHorizontal: 20 },
  overlapping: { flexGrow: 1, justifyContent: 'space-between', marginTop: -52 },
  panel: { width: '100%', maxWidth: 420 },
  card: { gap: 16, padding: 20, boxShadow: '0 8px 24px rgba(6, 14, 20, 0.1)' },
}));
