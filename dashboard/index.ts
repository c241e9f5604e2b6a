// Must come first: zod reads its configuration when a schema is created.
import './src/configureZod';
import type { Appearance } from '@finish-tally/frontend/src/AppRoot';
import { createApp } from '@finish-tally/frontend/src/createApp';
import { registerRootComponent } from 'expo';
import { payApplicationRoutes } from './src/routes/payApplicationRoutes';
import { payrollRoutes } from './src/routes/payrollRoutes';
import { createBrowserServices } from './src/services/createBrowserServices';

function openSignInPage(): void {
  window.location.replace(`/sign-in?next=${encodeURIComponent(window.location.pathname + window.location.search)}`);
}

/** `lang` selects the screen reader's voice, and `colorScheme` the color of the scrollbars. */
function updateDocument({ language, isDark }: Appearance): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
}

function guardPageUnload(): () => void {
  const requestPrompt = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', requestPrompt);
  return () => window.removeEventListener('beforeunload', requestPrompt);
}

const services = createBrowserServices(window.location.origin, { kind: 'cookie', openSignInPage });
const app = createApp(services, {
  basePath: '/app',
  extraRoutes: [payrollRoutes, payApplicationRoutes],
  onAppearanceChange: updateDocument,
  guardPageUnload,
});
registerRootComponent(app.Root);
