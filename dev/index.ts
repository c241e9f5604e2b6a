import { browserStorage } from '@finish-tally/dashboard/src/services/browserStorage';
import { createBrowserServices } from '@finish-tally/dashboard/src/services/createBrowserServices';
import { createApp } from '@finish-tally/frontend/src/createApp';
import type { TokenStore } from '@finish-tally/frontend/src/services/deviceInterfaces';
import { registerRootComponent } from 'expo';
import { previewCamera } from './preview/previewCamera';
import { createPreviewHttpClient, previewLocationService, previewNetworkMonitor } from './preview/previewDevice';
import { PreviewMap } from './preview/PreviewMap';

// The phone app in a browser. public/phone.html frames it and holds the controls for its stand-ins.

const tokenStore: TokenStore = {
  loadToken: () => browserStorage.getItem('preview:token'),
  saveToken: (token) => browserStorage.setItem('preview:token', token),
  deleteToken: () => browserStorage.removeItem('preview:token'),
};
const serverUrl = localStorage.getItem('preview:serverUrl') ?? 'http://localhost:3000';

const app = createApp({
  ...createBrowserServices(serverUrl, { kind: 'token', tokenStore }),
  httpClient: createPreviewHttpClient(),
  network: previewNetworkMonitor,
  location: previewLocationService,
  camera: previewCamera,
  PointMap: PreviewMap,
  openSettings: () => Promise.resolve(window.alert('A phone opens its Settings app here.')),
});
registerRootComponent(app.Root);
