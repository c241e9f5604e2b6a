import { formatMoney } from '@finish-tally/core/formatting';
import { PROPOSAL_GROUPS, proposalPageSchema } from '@finish-tally/core/schemas/proposal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Figure } from '../../../components/basics/Figure';
import { Screen } from '../../../components/layouts/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { SearchBar } from '../../../components/lists/SearchBar';
import { Tabs } from '../../../components/navigation/Tabs';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRouteParam } from '../../../hooks/useRouteParam';
import { ProposalList } from './ProposalList';

const tabSchema = z.enum(['all', ...PROPOSAL_GROUPS]);

export function ProposalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [tab = 'all', setTab] = useRouteParam('status', tabSchema);
  const [search, setSearch] = useState('');
  const group = tab === 'all' ? undefined : tab;
  const query = usePagedQuery('/proposals', proposalPageSchema, { params: { group, search: search.trim() } });
  const hasProposals = Boolean(query.data?.proposalCount);

  const tabOptions = tabSchema.options.map((name) => ({ value: name, label: t(`proposals.groups.${name}`) }));
  const toolbar = (
    <>
      <ListToolbar searchBar={<SearchBar label={t('proposals.search')} value={search} onChange={setSearch} />} />
      <Tabs label={t('common.status')} options={tabOptions} value={tab} onChange={setTab} />
    </>
  );
  const hero = query.data && (
    <Figure isLarge isOnHeader label={t('proposals.pendingTotal')} value={formatMoney(query.data.pendingTotalCents)} />
  );

  return (
    <Screen
      title={t('sections.proposals')}
      hero={hasProposals && hero}
      action={{ label: t('proposals.new'), icon: 'plus', onPress: () => navigation.navigate('NewProposal') }}
    >
      <ProposalList query={query} header={hasProposals && toolbar} isFiltered={hasProposals} />
    </Screen>
  );
}
