import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import { EditProjectScreen, NewProjectScreen } from '../../screens/office/projects/ProjectFormScreen';
import { ProjectScreen } from '../../screens/office/projects/ProjectScreen';
import { ProjectsScreen } from '../../screens/office/projects/ProjectsScreen';
import type { FeatureRoutes } from '../routeTypes';

export type ProjectParams = {
  NewProject: undefined;
  Project: { projectId: string; tab?: string };
  EditProject: { projectId: string };
};

export const projectRoutes: FeatureRoutes<keyof ProjectParams> = {
  sections: [{ name: 'projects', roles: OFFICE_ROLES, component: ProjectsScreen }],
  stackScreens: [
    { name: 'NewProject', path: 'projects/new', roles: OFFICE_ROLES, component: NewProjectScreen },
    { name: 'Project', path: 'projects/:projectId', roles: OFFICE_ROLES, component: ProjectScreen },
    { name: 'EditProject', path: 'projects/:projectId/edit', roles: OFFICE_ROLES, component: EditProjectScreen },
  ],
};
