import type { Language } from '@finish-tally/core/formatting';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FONT_ASSETS } from './constants/fonts';
import { DARK_THEME, LIGHT_THEME } from './constants/theme';
import { useServices } from './contexts/AppContext';
import { useIsDesktop } from './hooks/useIsDesktop';
import { createI18n } from './locales/createI18n';
import type { FeatureRoutes } from './navigation/routeTypes';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { StartupErrorScreen } from './screens/auth/StartupErrorScreen';
import { SessionRoot } from './SessionRoot';

export interface Appearance {
  language: Language;
  isDark: boolean;
}

interface AppRootProps {
  routes: FeatureRoutes[];
  onAppearanceChange?: (appearance: Appearance) => void;
}

/** Provides the theme and language, and selects the navigator by the authentication state. */
export function AppRoot({ routes, onAppearanceChange }: AppRootProps): ReactElement | null {
  const services = useServices();
  const authState = useStore(services.auth.store);
  const preferences = useStore(services.preferences.store);
  const systemScheme = useColorScheme();
  const isDesktop = useIsDesktop();
  // After a font error the app runs in the system font.
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);

  const language = authState.status === 'signedIn' ? authState.profile.user.language : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);
  const isDark = (preferences.theme === 'system' ? systemScheme : preferences.theme) === 'dark';
  useEffect(() => onAppearanceChange?.({ language, isDark }), [onAppearanceChange, language, isDark]);
  // The splash screen stays until something is rendered.
  if (authState.status === 'loading' || !(hasFonts || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
              <StatusBar style={isDesktop && !isDark ? 'dark' : 'light'} />
              {authState.status === 'failed' && <StartupErrorScreen error={authState.error} />}
              {authState.status === 'signedOut' && <SignedOutNavigator />}
              {authState.status === 'signedIn' && (
                <SessionRoot
                  key={authState.profile.user.id}
                  profile={authState.profile}
                  session={authState.session}
                  routes={routes}
                />
              )}
            </PaperProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
