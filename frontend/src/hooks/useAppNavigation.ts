import { useLinkTo, useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useServices } from '../contexts/AppContext';
import type { StackParams } from '../navigation/appRoutes';

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}

export function useRouteParams<Name extends keyof StackParams>(): RouteProp<StackParams, Name>['params'] {
  return useRoute<RouteProp<StackParams, Name>>().params;
}

/** Opens a screen by its in-app path, such as `/projects` or a path from a notification. */
export function useOpenPath(): (path: string) => void {
  const { basePath } = useServices();
  const linkTo = useLinkTo();
  return useCallback((path) => linkTo(basePath + path), [linkTo, basePath]);
}
