import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING } from '../../constants/layout';
import { ScreenLayoutContext } from '../../contexts/ScreenLayoutContext';
import { createThemedStyles } from '../../hooks/useColors';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { createFooterStyle } from '../layouts/createFooterStyle';

/** Room under the focused field for its error message. */
const FIELD_CLEARANCE = 48;

/** Scrolling fields with a footer. The focused field stays above the keyboard, and on a phone so does the footer. */
export function FormContent({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const layout = use(ScreenLayoutContext);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={isDesktop ? styles.desktopContainer : styles.container}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout, styles.fields]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView enabled={!isDesktop} offset={{ opened: insets.bottom }}>
        <View
          style={[layout, styles.footer]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  // On a desktop the footer follows a short form instead of sitting at the bottom of the window.
  desktopContainer: { flexShrink: 1 },
  fields: { gap: 12, paddingBottom: SCREEN_PADDING },
  footer: { ...createFooterStyle(colors), flexGrow: 0 },
}));
