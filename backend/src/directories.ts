import { fileURLToPath } from 'node:url';

// This module sits one level below backend/ both as source (src/) and when built (dist/).
export const VIEWS_DIRECTORY = fileURLToPath(new URL('../views', import.meta.url));
export const PUBLIC_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));
export const DASHBOARD_DIRECTORY = fileURLToPath(new URL('../../dashboard/dist', import.meta.url));
