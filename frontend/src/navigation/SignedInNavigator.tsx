import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  findFocusedRoute,
  getFocusedRouteNameFromRoute,
  type NavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { DrawerMenu } from '../components/navigation/DrawerMenu';
import { DRAWER_WIDTH } from '../constants/layout';
import { OFFICE_TABS, WORKER_TABS } from '../constants/sections';
import { useSession } from '../contexts/SessionContext';
import { useColors } from '../hooks/useColors';
import { useIsDesktop } from '../hooks/useIsDesktop';
import { AppNavigationContainer } from './AppNavigationContainer';
import type { FeatureRoutes, StackRoute } from './routeTypes';
import { SectionsNavigator, type SectionsNavigatorProps } from './SectionsNavigator';
import { SystemNotificationHandler } from './SystemNotificationHandler';

type DrawerParams = { Main: NavigatorScreenParams<{ Sections: NavigatorScreenParams<ParamListBase> }> };

// Off by default on the web, where the sections behind the open one would stay in the Tab order.
if (!screensEnabled()) enableScreens();

const Drawer = createDrawerNavigator<DrawerParams>();
const Stack = createNativeStackNavigator();

interface MainNavigatorProps extends SectionsNavigatorProps {
  stackScreens: StackRoute[];
}

function MainNavigator({ homeSection, sections, stackScreens }: MainNavigatorProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Sections">
        {() => <SectionsNavigator homeSection={homeSection} sections={sections} />}
      </Stack.Screen>
      {stackScreens.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

/** A stack screen belongs to the section that its path starts with. */
function getActiveSection(drawerState: NavigationState, stackScreens: StackRoute[]): string | undefined {
  const route = findFocusedRoute(drawerState);
  if (!route || route.name === 'Main') return undefined;
  if (route.name === 'Sections') return getFocusedRouteNameFromRoute(route);
  return stackScreens.find(({ name }) => name === route.name)?.path.split('/')[0] ?? route.name;
}

/** A drawer around one stack, whose first screen holds the sections. Only the user's role's screens exist. */
export function SignedInNavigator({ routes }: { routes: FeatureRoutes[] }): ReactElement {
  const { user, isOffice } = useSession();
  const isDesktop = useIsDesktop();
  const colors = useColors();
  const [homeSection] = isOffice ? OFFICE_TABS : WORKER_TABS;

  const { sections, stackScreens, linkingConfig } = useMemo(() => {
    const sections = routes.flatMap((feature) => feature.sections).filter(({ roles }) => roles.includes(user.role));
    const stackScreens = routes
      .flatMap((feature) => feature.stackScreens)
      .filter(({ roles }) => roles.includes(user.role));
    const screens = {
      ...Object.fromEntries(stackScreens.map(({ name, path }) => [name, path])),
      Sections: { screens: Object.fromEntries(sections.map(({ name }) => [name, name])) },
    };
    return {
      sections,
      stackScreens,
      linkingConfig: { screens: { Main: { initialRouteName: 'Sections', screens } } } as const,
    };
  }, [routes, user.role]);

  return (
    <AppNavigationContainer<DrawerParams> linkingConfig={linkingConfig}>
      <Drawer.Navigator
        drawerContent={({ state, navigation }) => (
          <DrawerMenu
            navigation={navigation}
            availableSections={sections.map(({ name }) => name)}
            activeSection={getActiveSection(state, stackScreens) ?? homeSection}
          />
        )}
        screenOptions={{
          headerShown: false,
          drawerType: isDesktop ? 'permanent' : 'front',
          drawerStyle: { width: isDesktop ? DRAWER_WIDTH : 280, borderRightWidth: 0, backgroundColor: colors.header },
          overlayColor: colors.backdrop,
          // The edge swipe belongs to the system's back gesture.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen name="Main">
          {() => <MainNavigator homeSection={homeSection} sections={sections} stackScreens={stackScreens} />}
        </Drawer.Screen>
      </Drawer.Navigator>
      <SystemNotificationHandler />
    </AppNavigationContainer>
  );
}
