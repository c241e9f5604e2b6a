import Constants from 'expo-constants';
import { z } from 'zod';

const serverConfigSchema = z.object({ serverUrl: z.string().optional(), serverPort: z.number() });

/** Returns the server's origin, without a trailing slash. */
export function getServerUrl(): string {
  const { serverUrl, serverPort } = serverConfigSchema.parse(Constants.expoConfig?.extra);
  if (serverUrl) return serverUrl;

  // `localhost` is the phone itself; the development server runs on the host that serves the bundle.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('The app config has neither extra.serverUrl nor hostUri; build with SERVER_URL set');
  return `http://${new URL(`http://${hostUri}`).hostname}:${serverPort}`;
}
