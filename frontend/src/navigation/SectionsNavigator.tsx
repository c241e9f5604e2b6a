import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BottomTabBar } from '../components/navigation/BottomTabBar';
import type { SectionRoute } from './routeTypes';

const Tabs = createBottomTabNavigator();

export interface SectionsNavigatorProps {
  homeSection: string;
  sections: SectionRoute[];
}

/** A desktop's stack can hold several instances. Only the topmost mounts its screens, since those run timers. */
export function SectionsNavigator({ homeSection, sections }: SectionsNavigatorProps): ReactElement {
  const { key, name } = useRoute();
  const isTopmost = useNavigationState(
    ({ routes }) => routes.filter((route) => route.name === name).at(-1)?.key === key,
  );
  return (
    <Tabs.Navigator
      initialRouteName={homeSection}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <>{isTopmost && children}</>}
      tabBar={(props) => <BottomTabBar {...props} />}
    >
      {sections.map((section) => (
        <Tabs.Screen key={section.name} name={section.name} component={section.component} />
      ))}
    </Tabs.Navigator>
  );
}
