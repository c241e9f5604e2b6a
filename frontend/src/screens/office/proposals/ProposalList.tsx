import { formatMoney } from '@finish-tally/core/formatting';
import type { ProposalSummary } from '@finish-tally/core/schemas/proposal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import type { ListOptions } from '../../../components/lists/useListContent';
import { StatusPill } from '../../../components/signing/StatusPill';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';

const getTitle = ({ number, projectName }: ProposalSummary): string => `#${number} ${projectName}`;

export function ProposalList(
  props: Pick<ListOptions<ProposalSummary>, 'query' | 'header' | 'isFiltered'>,
): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const getDateText = ({ sentAt, createdAt }: ProposalSummary): string =>
    format.instantDate(sentAt ?? createdAt, 'withYear');

  return (
    <ResponsiveList
      {...props}
      renderItem={(proposal, onPress) => (
        <ListRow
          title={getTitle(proposal)}
          subtitle={proposal.clientName}
          pills={<StatusPill status={proposal.status} />}
          value={formatMoney(proposal.totalCents)}
          valueCaption={getDateText(proposal)}
          onPress={onPress}
        />
      )}
      columns={[
        { title: t('proposals.proposal'), flex: 2, isStrong: true, renderCell: getTitle },
        { title: t('common.client'), flex: 1.5, renderCell: ({ clientName }) => clientName ?? '—' },
        { title: t('common.date'), renderCell: getDateText },
        { title: t('common.status'), renderCell: ({ status }) => <StatusPill status={status} /> },
        {
          title: t('common.total'),
          align: 'right',
          isStrong: true,
          renderCell: ({ totalCents }) => formatMoney(totalCents),
        },
      ]}
      onPressItem={({ id }) => navigation.navigate('Proposal', { proposalId: id })}
      emptyState={{ icon: 'file-sign', title: t('proposals.emptyTitle'), message: t('proposals.emptyMessage') }}
    />
  );
}
