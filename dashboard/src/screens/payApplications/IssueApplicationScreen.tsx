import { calculateApplicationInvoice } from '@finish-tally/core/billing/payApplicationFigures';
import { addDays } from '@finish-tally/core/calendar';
import { formatMoney } from '@finish-tally/core/formatting';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@finish-tally/core/schemas/invoiceInput';
import { payApplicationIssueSchema, payApplicationSchema } from '@finish-tally/core/schemas/payApplication';
import { DateTimeField } from '@finish-tally/frontend/src/components/forms/DateTimeField';
import { Fieldset } from '@finish-tally/frontend/src/components/forms/Fieldset';
import { FormScreen } from '@finish-tally/frontend/src/components/forms/FormScreen';
import { DetailRow } from '@finish-tally/frontend/src/components/lists/DetailRow';
import { InvoiceTotals } from '@finish-tally/frontend/src/components/lists/InvoiceTotals';
import { LoadingScreen } from '@finish-tally/frontend/src/components/states/LoadingScreen';
import { useSession } from '@finish-tally/frontend/src/contexts/SessionContext';
import { useApiQuery } from '@finish-tally/frontend/src/hooks/useApiQuery';
import { useSchemaForm } from '@finish-tally/frontend/src/hooks/useSchemaForm';
import { useToday } from '@finish-tally/frontend/src/hooks/useTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayApplicationParams } from './payApplicationNavigation';

export function IssueApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const path = `/pay-applications/${usePayApplicationParams<'IssuePayApplication'>().applicationId}`;
  const query = useApiQuery(path, payApplicationSchema);
  const form = useSchemaForm(payApplicationIssueSchema, { dueDate: addDays(useToday(), DEFAULT_PAYMENT_TERM_DAYS) });
  if (!query.data) return <LoadingScreen title={t('payApplications.application')} query={query} />;

  const amounts = calculateApplicationInvoice(query.data);
  return (
    <FormScreen
      title={t('payApplications.issueTitle', { number: query.data.number })}
      form={form}
      submitLabel={t('payApplications.issueAndInvoice')}
      successMessage={t('payApplications.wasIssued')}
      onSubmit={(terms) => api.post(`${path}/issue`, payApplicationSchema, terms)}
    >
      <Fieldset title={query.data.projectName} description={t('payApplications.issueMessage')}>
        <DetailRow label={t('payApplications.columns.currentWorkCents')} value={formatMoney(amounts.subtotalCents)} />
        <InvoiceTotals amounts={amounts} />
        <DateTimeField control={form.control} name="dueDate" mode="date" label={t('invoices.dueDate')} />
      </Fieldset>
    </FormScreen>
  );
}
