import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, DESKTOP_SCREEN_PADDING, FORM_MAX_WIDTH, SCREEN_PADDING } from '../../constants/layout';
import { ScreenLayoutContext } from '../../contexts/ScreenLayoutContext';
import { useSession } from '../../contexts/SessionContext';
import { createThemedStyles } from '../../hooks/useColors';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { DesktopHeader } from '../navigation/DesktopHeader';
import type { HeaderProps } from '../navigation/HeaderProps';
import { PhoneHeader } from '../navigation/PhoneHeader';
import { LapsedNotice } from '../states/LapsedNotice';
import { createFooterStyle } from './createFooterStyle';
import { Fab, FAB_CLEARANCE } from './Fab';

export interface ScreenProps extends Omit<HeaderProps, 'isSection'> {
  /** Limits the content to a form's width on a desktop. */
  isNarrow?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** A ScrollContent, QueryContent or ResponsiveList. */
  children: ReactNode;
}

/** The frame of every signed-in screen. `action` is a write, so it is disabled while the plan has lapsed. */
export function Screen({ isNarrow, footer, children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const { isReadOnly } = useSession();
  const insets = useSafeAreaInsets();
  const isSection = use(BottomTabBarHeightContext) !== undefined;
  useEffect(() => navigation.setOptions({ title: header.title }), [navigation, header.title]);

  const action = header.action && { ...header.action, disabled: header.action.disabled ?? isReadOnly };
  const hasFab = action !== undefined && !isDesktop;
  // The tab bar covers the home bar where there is one.
  const bottomInset = isSection && !isDesktop ? 0 : insets.bottom;
  const paddingBottom = SCREEN_PADDING + (footer ? 0 : bottomInset) + (hasFab ? FAB_CLEARANCE : 0);
  const paddingHorizontal = isDesktop ? DESKTOP_SCREEN_PADDING : SCREEN_PADDING;
  const maxWidth = isNarrow ? FORM_MAX_WIDTH : CONTENT_MAX_WIDTH;
  const contentStyle = useMemo(
    () => ({ flexGrow: 1, maxWidth, paddingHorizontal, paddingBottom, paddingTop: isDesktop ? 4 : SCREEN_PADDING }),
    [maxWidth, paddingHorizontal, paddingBottom, isDesktop],
  );
  const edgeStyle = { maxWidth, paddingHorizontal };

  return (
    <View role="main" style={styles.screen}>
      {isDesktop ? (
        <View style={edgeStyle}>
          <DesktopHeader {...header} action={action} isSection={isSection} />
        </View>
      ) : (
        <PhoneHeader {...header} isSection={isSection} />
      )}
      {isReadOnly && (
        <View style={[edgeStyle, isDesktop ? styles.desktopNotice : styles.phoneNotice]}>
          <LapsedNotice />
        </View>
      )}
      <ScreenLayoutContext value={contentStyle}>{children}</ScreenLayoutContext>
      {footer ? <View style={[edgeStyle, styles.footer, { marginBottom: bottomInset }]}>{footer}</View> : null}
      {hasFab && <Fab {...action} bottomInset={bottomInset} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  phoneNotice: { paddingTop: 12 },
  desktopNotice: { paddingBottom: 8 },
  footer: { ...createFooterStyle(colors), paddingBottom: 12 },
}));
