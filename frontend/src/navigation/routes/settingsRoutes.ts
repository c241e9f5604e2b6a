import type { FeatureRoutes } from '../routeTypes';

export type SettingsParams = Record<never, 'settings'>;

export const settingsRoutes: FeatureRoutes<keyof SettingsParams> = { sections: [], stackScreens: [] };
