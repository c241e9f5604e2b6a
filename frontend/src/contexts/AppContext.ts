import { createContext, use } from 'react';
import type { AppServices } from '../services/AppServices';
import type { PreferencesService } from '../services/PreferencesService';
import type { AuthService } from '../services/session/AuthService';

export interface AppContextValue extends AppServices {
  auth: AuthService;
  preferences: PreferencesService;
  /** The prefix of every screen's URL: `/app` on the web dashboard, otherwise empty. */
  basePath: string;
  /** Makes a browser ask before it reloads or closes the page, until the returned function is called. */
  guardPageUnload?: () => () => void;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useServices(): AppContextValue {
  const services = use(AppContext);
  if (!services) throw new Error('useServices must be called inside AppContext');
  return services;
}
