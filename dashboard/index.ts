import { createApp } from '@finish-tally/frontend/src/createApp';
import { registerRootComponent } from 'expo';
import { payApplicationRoutes } from './src/routes/payApplicationRoutes';
import { payrollRoutes } from './src/routes/payrollRoutes';
import { createBrowserServices } from './src/services/createBrowserServices';

function openSignInPage(): void {
  window.location.replace(`/sign-in?next=${encodeURIComponent(window.location.pathname + window.location.search)}`);
}

const services = createBrowserServices(window.location.origin, { kind: 'cookie', openSignInPage });
registerRootComponent(
  createApp(services, { basePath: '/app', extraRoutes: [payrollRoutes, payApplicationRoutes] }).Root,
);
