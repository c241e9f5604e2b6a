import { formatMoney } from '@finish-tally/core/formatting';
import type { Invoice } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../../components/basics/Figure';
import { ResponsiveColumns } from '../../../../components/layouts/ResponsiveColumns';
import { Screen } from '../../../../components/layouts/Screen';
import { ScrollContent } from '../../../../components/layouts/ScrollContent';
import { Column, Row } from '../../../../components/layouts/Stack';
import { MailDeliveryList } from '../../../../components/lists/MailDeliveryList';
import { LoadingScreen } from '../../../../components/states/LoadingScreen';
import { StaleDataNotice } from '../../../../components/states/StaleDataNotice';
import type { QueryState } from '../../../../hooks/useApiQuery';
import { useRouteParams } from '../../../../hooks/useAppNavigation';
import { InvoiceStatusPills } from '../InvoiceStatusPills';
import { useInvoice } from '../useBillingQueries';
import { InvoiceLinesCard } from './InvoiceLinesCard';
import { InvoiceTermsCard } from './InvoiceTermsCard';
import { PaymentButtons } from './PaymentButtons';
import { PaymentList } from './PaymentList';
import { ReviewNotice } from './ReviewNotice';
import { SendButtons } from './SendButtons';
import { useInvoiceMenu } from './useInvoiceMenu';

function InvoiceHero({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { status, balanceCents, totalCents } = invoice;
  const balanceLabel = t(balanceCents < 0 ? 'billing.creditOwed' : 'invoices.balanceDue');
  const figure =
    status === 'sent'
      ? { label: balanceLabel, value: formatMoney(Math.abs(balanceCents)) }
      : { label: t('common.total'), value: formatMoney(totalCents) };
  return (
    <Row wrap gap={4}>
      <Figure isLarge isOnHeader {...figure} />
      <InvoiceStatusPills invoice={invoice} />
    </Row>
  );
}

function InvoiceDetail({ invoice, query }: { invoice: Invoice; query: QueryState<Invoice> }): ReactElement {
  const { t } = useTranslation();
  const menuItems = useInvoiceMenu(invoice);
  return (
    <Screen
      title={t('invoices.numbered', { number: invoice.number })}
      hero={<InvoiceHero invoice={invoice} />}
      menuItems={menuItems}
    >
      <ScrollContent>
        <StaleDataNotice query={query} />
        {invoice.needsReview && <ReviewNotice invoice={invoice} />}
        <ResponsiveColumns>
          <Column>
            {invoice.status === 'sent' && <PaymentButtons invoice={invoice} />}
            {invoice.status !== 'void' && <SendButtons invoice={invoice} />}
            <InvoiceLinesCard invoice={invoice} />
            <PaymentList payments={invoice.payments} />
          </Column>
          <Column>
            <InvoiceTermsCard invoice={invoice} />
            <MailDeliveryList deliveries={invoice.mailDeliveries} />
          </Column>
        </ResponsiveColumns>
      </ScrollContent>
    </Screen>
  );
}

export function InvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInvoice(useRouteParams<'Invoice'>().invoiceId);
  return query.data ? (
    <InvoiceDetail invoice={query.data} query={query} />
  ) : (
    <LoadingScreen title={t('invoices.invoice')} query={query} />
  );
}
