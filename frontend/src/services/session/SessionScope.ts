import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/ApiClient';
import type { AppServices } from '../AppServices';

/** The app's services, bound to one signed-in user. */
export interface SessionScope extends AppServices {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
}

/** A service that lives as long as a session, and also runs in the background, without any screen. */
export interface SessionService {
  /** Reads the stored state. The app is not shown until this resolves. */
  start: () => Promise<void>;
  /** Runs at the start, on returning to the foreground, on reconnecting and when the server announces a change. */
  synchronize: () => Promise<void>;
  stop: () => void;
}
