import { createApp } from '@finish-tally/frontend/src/createApp';
import { registerRootComponent } from 'expo';
import { createBrowserServices } from './src/services/createBrowserServices';
import { WEB_ROUTES } from './src/webRoutes';

function openSignInPage(): void {
  window.location.replace(`/sign-in?next=${encodeURIComponent(window.location.pathname + window.location.search)}`);
}

const services = createBrowserServices(window.location.origin, { kind: 'cookie', openSignInPage });
registerRootComponent(createApp(services, { basePath: '/app', extraRoutes: WEB_ROUTES }).Root);
