import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import { WorkerScheduleScreen } from '../../screens/crew/schedule/WorkerScheduleScreen';
import { AssignCrewScreen } from '../../screens/office/schedule/AssignCrewScreen';
import { EditAssignmentScreen } from '../../screens/office/schedule/EditAssignmentScreen';
import { ScheduleBoardScreen } from '../../screens/office/schedule/ScheduleBoardScreen';
import type { FeatureRoutes } from '../routeTypes';

export type ScheduleParams = {
  AssignCrew: { userId?: string; date?: string } | undefined;
  EditAssignment: { assignmentId: string };
};

export const scheduleRoutes: FeatureRoutes<keyof ScheduleParams> = {
  sections: [
    { name: 'schedule', roles: OFFICE_ROLES, component: ScheduleBoardScreen },
    { name: 'schedule', roles: ['worker'], component: WorkerScheduleScreen },
  ],
  stackScreens: [
    { name: 'AssignCrew', path: 'schedule/new', roles: OFFICE_ROLES, component: AssignCrewScreen },
    { name: 'EditAssignment', path: 'schedule/:assignmentId', roles: OFFICE_ROLES, component: EditAssignmentScreen },
  ],
};
