import { NavigationContainerRefContext, StackActions, usePreventRemoveContext } from '@react-navigation/native';
import { use } from 'react';
import { isSectionName, type SectionName } from '../../constants/sections';
import { useOpenPath } from '../../hooks/useAppNavigation';
import { useIsDesktop } from '../../hooks/useIsDesktop';

/**
 * On a desktop a section opens on top of a stack screen, because popping that screen would erase it from the browser's
 * history. A form with unsaved changes is popped, which triggers its discard guard.
 */
export function useOpenSection(): (section: SectionName) => void {
  const container = use(NavigationContainerRefContext);
  const openPath = useOpenPath();
  const isDesktop = useIsDesktop();
  const { preventedRoutes } = usePreventRemoveContext();
  const hasUnsavedChanges = Object.values(preventedRoutes).some(({ preventRemove }) => preventRemove);

  return (section) => {
    const route = container?.getCurrentRoute();
    if (isDesktop && route && !isSectionName(route.name) && !hasUnsavedChanges) {
      container?.dispatch(StackActions.push('Sections', { screen: section }));
    } else {
      openPath(`/${section}`);
    }
  };
}
