import { formatMoney } from '@finish-tally/core/formatting';
import { getStatementPeriod } from '@finish-tally/core/payroll/payPeriods';
import { payStatementSchema, type PayStatement } from '@finish-tally/core/schemas/payStatement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import type { Command } from '../../../components/basics/Button';
import { Figure } from '../../../components/basics/Figure';
import { Screen } from '../../../components/layouts/Screen';
import { MailDeliveryList } from '../../../components/lists/MailDeliveryList';
import { PayBreakdown } from '../../../components/payroll/PayBreakdown';
import { Notice } from '../../../components/states/Notice';
import { QueryContent } from '../../../components/states/QueryContent';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { useFileAction } from '../../../hooks/useFileAction';
import { useFormat } from '../../../hooks/useFormat';
import { useMarkNotificationsRead } from '../../../hooks/useUnreadNotifications';

function useStatementMenu(path: string, statement?: PayStatement): Command[] {
  const { t } = useTranslation();
  const { api, isOffice, isReadOnly } = useSession();
  const printPdf = useFileAction(`${path}/pdf`, 'printPdf');
  const voidStatement = useAction(() => api.post(`${path}/void`, payStatementSchema), {
    confirmation: {
      title: t('payStatement.voidTitle'),
      message: t('payStatement.voidMessage', { name: statement?.userName }),
      confirmLabel: t('payStatement.void'),
      isDestructive: true,
    },
    successMessage: t('payStatement.wasVoided'),
  });

  if (!statement) return [];
  const printItem: Command = { label: t('payStatement.print'), icon: 'printer-outline', onPress: printPdf.run };
  if (!isOffice || statement.voidedAt) return [printItem];
  return [
    printItem,
    { label: t('payStatement.void'), icon: 'cancel', disabled: isReadOnly, onPress: voidStatement.run },
  ];
}

function VoidNotice({ statement }: { statement: PayStatement }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { isOffice } = useSession();
  if (statement.voidedAt === null) return null;

  const reissueCommand = {
    label: t('payStatement.reissue'),
    onPress: () => navigation.replace('PayRun', { ...getStatementPeriod(statement), userId: statement.userId }),
  };
  return (
    <Notice
      tone="error"
      title={t('payStatement.voidedOn', { date: format.instantDate(statement.voidedAt, 'withYear') })}
      message={t('payStatement.voidedMessage')}
      actions={isOffice ? [reissueCommand] : []}
    />
  );
}

export function PayStatementScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const path = `/pay-statements/${useRouteParams<'PayStatement'>().payStatementId}`;
  const query = useApiQuery(path, payStatementSchema);
  const sharePdf = useFileAction(`${path}/pdf`);
  const menuItems = useStatementMenu(path, query.data);
  useMarkNotificationsRead(path);

  const hero = query.data && (
    <Figure
      isLarge
      isOnHeader
      label={query.data.userName}
      value={formatMoney(query.data.totalCents)}
      caption={format.dateRange(getStatementPeriod(query.data), 'withYear')}
    />
  );
  const action: Command = {
    label: t('payStatement.openPdf'),
    icon: 'file-pdf-box',
    // A download is a read, so a lapsed plan does not disable it.
    disabled: false,
    isLoading: sharePdf.isPending,
    onPress: sharePdf.run,
  };

  return (
    <Screen title={t('payStatement.title')} hero={hero} action={query.data && action} menuItems={menuItems}>
      <QueryContent query={query}>
        {(statement) => (
          <>
            <VoidNotice statement={statement} />
            <PayBreakdown figures={statement} />
            <MailDeliveryList deliveries={statement.mailDeliveries} />
            <AppText variant="secondary">
              {t('payStatement.issuedOn', { date: format.instantDate(statement.issuedAt, 'withYear') })}
            </AppText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
