import {
  findFocusedRoute,
  getStateFromPath,
  LinkingContext,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { isEqual } from 'es-toolkit/predicate';
import { use, useCallback } from 'react';
import { isSectionName } from '../constants/sections';
import { useServices } from '../contexts/AppContext';
import type { StackParams } from '../navigation/appRoutes';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useRouteParams<Name extends keyof StackParams>(): RouteProp<StackParams, Name>['params'] {
  return useRoute<RouteProp<StackParams, Name>>().params;
}

/**
 * Opens a screen by its in-app path, such as `/projects` or a path from a notification. `useLinkTo` is unsuitable: its
 * nested params bypass `useDiscardGuard`, and it reuses a mounted screen, form state included, for another entity.
 */
export function useOpenPath(): (path: string) => void {
  const { basePath } = useServices();
  const container = use(NavigationContainerRefContext);
  const linkingConfig = use(LinkingContext).options?.config;

  return useCallback(
    (path) => {
      const state = getStateFromPath(basePath + path, linkingConfig);
      const route = state && findFocusedRoute(state);
      if (!route) throw new Error(`path (${path}) matches no screen`);

      const { name, params } = route;
      const currentRoute = container?.getCurrentRoute();
      if (isSectionName(name)) {
        container?.dispatch(StackActions.popTo('Sections', { screen: name, params }));
      } else if (name !== currentRoute?.name || !isEqual(params, currentRoute.params)) {
        container?.dispatch(StackActions.push(name, params));
      }
    },
    [basePath, container, linkingConfig],
  );
}
