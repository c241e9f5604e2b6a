import type { ComponentType } from 'react';
import { AppRoot, type Appearance } from './AppRoot';
import { AppContext, type AppContextValue } from './contexts/AppContext';
import { APP_ROUTES } from './navigation/appRoutes';
import type { FeatureRoutes } from './navigation/routeTypes';
import type { AppServices } from './services/AppServices';
import { PreferencesService } from './services/PreferencesService';
import { AuthService } from './services/session/AuthService';

export interface AppOptions extends Pick<AppContextValue, 'guardPageUnload'> {
  /** Screens that only this entry point has. */
  extraRoutes?: FeatureRoutes[];
  /** The URL prefix of every screen. */
  basePath?: string;
  /** Called at startup too. */
  onAppearanceChange?: (appearance: Appearance) => void;
}

export interface App {
  Root: ComponentType;
  /** Sends the queues and fetches what is new. It needs no mounted component, so a background task can call it. */
  synchronize: () => Promise<void>;
  stop: () => void;
}

export function createApp(services: AppServices, options: AppOptions = {}): App {
  const { extraRoutes = [], basePath = '', onAppearanceChange, guardPageUnload } = options;
  const auth = new AuthService(services);
  const preferences = new PreferencesService(services);
  const context = { ...services, auth, preferences, basePath, guardPageUnload };
  const routes = [...APP_ROUTES, ...extraRoutes];
  const startup = preferences.loadPreferences().then(() => auth.restoreSession());

  return {
    Root: () => (
      <AppContext value={context}>
        <AppRoot routes={routes} onAppearanceChange={onAppearanceChange} />
      </AppContext>
    ),
    async synchronize() {
      await startup;
      const state = auth.store.getState();
      if (state.status !== 'signedIn') return;
      await state.session.synchronize();
      // The system may suspend the app as soon as the task ends.
      await state.session.saveQueryCache();
    },
    stop: () => auth.stopSession(),
  };
}
