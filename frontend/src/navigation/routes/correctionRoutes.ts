import { OFFICE_ROLES, ROLES } from '@finish-tally/core/schemas/user';
import { ChooseShiftScreen } from '../../screens/corrections/ChooseShiftScreen';
import { CorrectionRequestScreen } from '../../screens/corrections/CorrectionRequestScreen';
import { CorrectionRequestsScreen } from '../../screens/corrections/CorrectionRequestsScreen';
import {
  AdjustCorrectionRequestScreen,
  DeclineCorrectionRequestScreen,
} from '../../screens/corrections/DecisionScreens';
import { NewCorrectionRequestScreen } from '../../screens/corrections/NewCorrectionRequestScreen';
import { EditTimeEntryScreen, NewTimeEntryScreen } from '../../screens/office/timeEntries/TimeEntryFormScreen';
import type { FeatureRoutes } from '../routeTypes';

export type CorrectionParams = {
  NewTimeEntry: { userId?: string; projectId?: string; date?: string } | undefined;
  EditTimeEntry: { timeEntryId: string };
  ChooseShift: undefined;
  /** `rejectionId` names a rejected operation of the clock's LocalQueue. */
  NewCorrectionRequest: { timeEntryId?: string; rejectionId?: string } | undefined;
  CorrectionRequest: { correctionRequestId: string };
  AdjustCorrectionRequest: { correctionRequestId: string };
  DeclineCorrectionRequest: { correctionRequestId: string };
};

export const correctionRoutes: FeatureRoutes<keyof CorrectionParams> = {
  sections: [{ name: 'time-fixes', roles: ROLES, component: CorrectionRequestsScreen }],
  stackScreens: [
    { name: 'NewTimeEntry', path: 'time-entries/new', roles: OFFICE_ROLES, component: NewTimeEntryScreen },
    {
      name: 'EditTimeEntry',
      path: 'time-entries/:timeEntryId/edit',
      roles: OFFICE_ROLES,
      component: EditTimeEntryScreen,
    },
    { name: 'ChooseShift', path: 'time-fixes/choose', roles: ROLES, component: ChooseShiftScreen },
    { name: 'NewCorrectionRequest', path: 'time-fixes/new', roles: ROLES, component: NewCorrectionRequestScreen },
    {
      name: 'CorrectionRequest',
      path: 'time-fixes/:correctionRequestId',
      roles: ROLES,
      component: CorrectionRequestScreen,
    },
    {
      name: 'AdjustCorrectionRequest',
      path: 'time-fixes/:correctionRequestId/adjust',
      roles: OFFICE_ROLES,
      component: AdjustCorrectionRequestScreen,
    },
    {
      name: 'DeclineCorrectionRequest',
      path: 'time-fixes/:correctionRequestId/decline',
      roles: OFFICE_ROLES,
      component: DeclineCorrectionRequestScreen,
    },
  ],
};
