import { OFFICE_ROLES as roles } from '@finish-tally/core/schemas/user';
import { EditChangeOrderScreen, NewChangeOrderScreen } from '../../screens/office/changeOrders/ChangeOrderFormScreen';
import { ChangeOrderScreen } from '../../screens/office/changeOrders/ChangeOrderScreen';
import { EditClientScreen, NewClientScreen } from '../../screens/office/clients/ClientFormScreen';
import { ClientsScreen } from '../../screens/office/clients/ClientsScreen';
import { EditProposalScreen, NewProposalScreen } from '../../screens/office/proposals/ProposalFormScreen';
import { ProposalScreen } from '../../screens/office/proposals/ProposalScreen';
import { ProposalsScreen } from '../../screens/office/proposals/ProposalsScreen';
import type { FeatureRoutes } from '../routeTypes';

export type ProposalParams = {
  NewProposal: { sourceId?: string } | undefined;
  Proposal: { proposalId: string };
  EditProposal: { proposalId: string };
  NewChangeOrder: { projectId: string; proposalId?: string };
  ChangeOrder: { changeOrderId: string };
  EditChangeOrder: { changeOrderId: string };
  NewClient: undefined;
  EditClient: { clientId: string };
};

export const proposalRoutes: FeatureRoutes<keyof ProposalParams> = {
  sections: [
    { name: 'proposals', roles, component: ProposalsScreen },
    { name: 'clients', roles, component: ClientsScreen },
  ],
  stackScreens: [
    { name: 'NewProposal', path: 'proposals/new', roles, component: NewProposalScreen },
    { name: 'Proposal', path: 'proposals/:proposalId', roles, component: ProposalScreen },
    { name: 'EditProposal', path: 'proposals/:proposalId/edit', roles, component: EditProposalScreen },
    { name: 'NewChangeOrder', path: 'change-orders/new', roles, component: NewChangeOrderScreen },
    { name: 'ChangeOrder', path: 'change-orders/:changeOrderId', roles, component: ChangeOrderScreen },
    { name: 'EditChangeOrder', path: 'change-orders/:changeOrderId/edit', roles, component: EditChangeOrderScreen },
    { name: 'NewClient', path: 'clients/new', roles, component: NewClientScreen },
    { name: 'EditClient', path: 'clients/:clientId', roles, component: EditClientScreen },
  ],
};
