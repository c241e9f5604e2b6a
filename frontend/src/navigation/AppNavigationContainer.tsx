import { DefaultTheme, NavigationContainer, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../contexts/AppContext';
import { useColors } from '../hooks/useColors';

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => [options?.title, 'Finish Tally'].filter(Boolean).join(' · '),
};

interface AppNavigationContainerProps<Params extends ParamListBase> {
  linkingConfig: NonNullable<LinkingOptions<Params>['config']>;
  children: ReactNode;
}

/** Gives each screen a URL in the browser and a `finishtally://` link on the phone. */
export function AppNavigationContainer<Params extends ParamListBase>({
  linkingConfig,
  children,
}: AppNavigationContainerProps<Params>): ReactElement {
  const { basePath } = useServices();
  const { background, primary, surface, text, divider } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { background, primary, card: surface, text, border: divider, notification: primary },
    }),
    [background, primary, surface, text, divider],
  );
  const linking = useMemo(
    () => ({ prefixes: ['finishtally://'], config: { ...linkingConfig, path: basePath || undefined } }),
    [linkingConfig, basePath],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
