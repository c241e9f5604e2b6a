import { useNavigationState } from '@react-navigation/native';

/** Only the web dashboard registers these screens. */
export function useHasPayApplicationScreens(): boolean {
  return useNavigationState(({ routeNames }) => routeNames.includes('PayApplication'));
}
