import { formatMoney } from '@finish-tally/core/formatting';
import { PROPOSAL_GROUPS, proposalPageSchema, type ProposalGroup } from '@finish-tally/core/schemas/proposal';
import { sumBy } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../components/basics/Figure';
import { Screen } from '../../../components/layouts/Screen';
import { ChoiceChips } from '../../../components/lists/ChoiceChips';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { SearchBar } from '../../../components/lists/SearchBar';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ProposalList } from './ProposalList';

export function ProposalsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<ProposalGroup>();
  const [search, setSearch] = useState('');
  const query = usePagedQuery('/proposals', proposalPageSchema, { params: { group, search: search.trim() } });
  const groups = query.data?.groups ?? [];
  const getGroupSum = (name: ProposalGroup, field: 'count' | 'totalCents'): number =>
    sumBy(groups, (totals) => (totals.group === name ? totals[field] : 0));

  const groupOptions = PROPOSAL_GROUPS.map((name) => ({
    value: name,
    label: `${t(`proposals.groups.${name}`)} ${getGroupSum(name, 'count')}`,
  }));
  const toolbar = (
    <ListToolbar searchBar={<SearchBar label={t('proposals.search')} value={search} onChange={setSearch} />}>
      <ChoiceChips
        label={t('common.status')}
        options={[{ value: undefined, label: t('proposals.groups.all') }, ...groupOptions]}
        value={group}
        onChange={setGroup}
      />
    </ListToolbar>
  );
  const pendingTotal = formatMoney(getGroupSum('pending', 'totalCents'));

  return (
    <Screen
      title={t('sections.proposals')}
      hero={groups.length > 0 && <Figure isLarge isOnHeader label={t('proposals.pendingTotal')} value={pendingTotal} />}
      action={{ label: t('proposals.new'), icon: 'plus', onPress: () => navigation.navigate('NewProposal') }}
    >
      <ProposalList query={query} header={groups.length > 0 && toolbar} isFiltered={groups.length > 0} />
    </Screen>
  );
}
