import { formatMoney } from '@finish-tally/core/formatting';
import { getStatementPeriod } from '@finish-tally/core/payroll/payPeriods';
import { payStatementPageSchema, type PayStatementSummary } from '@finish-tally/core/schemas/payStatement';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/basics/Avatar';
import type { Command } from '../../../components/basics/Button';
import { Figure } from '../../../components/basics/Figure';
import { IconTile } from '../../../components/basics/IconTile';
import { Pill } from '../../../components/basics/Pill';
import { Screen } from '../../../components/layouts/Screen';
import { ListRow } from '../../../components/lists/ListRow';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { WorkerFilterChip } from '../../../components/lists/WorkerFilterChip';
import { useSession } from '../../../contexts/SessionContext';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { usePayHoursText } from '../../../hooks/usePayHoursText';
import { usePayStatementColumns } from './usePayStatementColumns';

export function PayStatementsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { isOffice } = useSession();
  const columns = usePayStatementColumns();
  const getHoursText = usePayHoursText();
  const [userId, setUserId] = useState<string>();
  const query = usePagedQuery('/pay-statements', payStatementPageSchema, { params: { userId } });

  const formatPeriod = (statement: PayStatementSummary): string =>
    format.dateRange(getStatementPeriod(statement), 'withYear');
  const latestStatement = query.data?.items.find(({ voidedAt }) => voidedAt === null);
  const hero = !isOffice && latestStatement && (
    <Figure
      isLarge
      isOnHeader
      label={t('payStatement.latest')}
      value={formatMoney(latestStatement.totalCents)}
      caption={formatPeriod(latestStatement)}
    />
  );
  const issueCommand: Command = { label: t('payRun.open'), icon: 'plus', onPress: () => navigation.navigate('PayRun') };

  function renderItem(statement: PayStatementSummary, onPress?: () => void): ReactElement {
    return (
      <ListRow
        leading={isOffice ? <Avatar name={statement.userName} /> : <IconTile icon="cash-multiple" />}
        title={isOffice ? statement.userName : formatPeriod(statement)}
        subtitle={getHoursText(statement)}
        pills={statement.voidedAt && <Pill tone="error" label={t('payStatement.voided')} />}
        value={formatMoney(statement.totalCents)}
        onPress={onPress}
      />
    );
  }

  return (
    <Screen title={t('sections.pay-statements')} hero={hero} action={isOffice ? issueCommand : undefined}>
      <ResponsiveList
        query={query}
        header={
          isOffice && (
            <ListToolbar>
              <WorkerFilterChip value={userId} onChange={setUserId} />
            </ListToolbar>
          )
        }
        renderItem={renderItem}
        getGroupTitle={isOffice ? formatPeriod : undefined}
        columns={columns}
        onPressItem={({ id }) => navigation.navigate('PayStatement', { payStatementId: id })}
        isFiltered={userId !== undefined}
        emptyState={{
          icon: 'cash-multiple',
          title: t('payStatement.emptyTitle'),
          message: t(isOffice ? 'payStatement.officeEmptyMessage' : 'payStatement.emptyMessage'),
        }}
      />
    </Screen>
  );
}
