import { clockRoutes, type ClockParams } from './routes/clockRoutes';
import { projectRoutes, type ProjectParams } from './routes/projectRoutes';
import type { FeatureRoutes } from './routeTypes';

export type StackParams = ClockParams & ProjectParams;

export const APP_ROUTES: FeatureRoutes[] = [clockRoutes, projectRoutes];
