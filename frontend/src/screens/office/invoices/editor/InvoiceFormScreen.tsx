import { invoiceTermsSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layouts/Screen';
import { ScrollContent } from '../../../../components/layouts/ScrollContent';
import { LoadingScreen } from '../../../../components/states/LoadingScreen';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { useRouteParams } from '../../../../hooks/useAppNavigation';
import { useProject } from '../../../../hooks/useProject';
import { PayApplicationNotice } from '../PayApplicationNotice';
import { useInvoice, useProjectBilling } from '../useBillingQueries';
import { InvoiceForm } from './InvoiceForm';
import { getDraftValues, getNewInvoiceValues } from './invoiceFormSchema';

function InvoiceEditor({ projectId, draft }: { projectId: string; draft?: Invoice }): ReactElement {
  const { t } = useTranslation();
  const projectQuery = useProject(projectId);
  const billingQuery = useProjectBilling(projectId, draft?.id);
  const termsQuery = useApiQuery('/invoice-defaults', invoiceTermsSchema);
  const title = t(draft ? 'invoices.editInvoice' : 'invoices.newInvoice');

  if (!projectQuery.data) return <LoadingScreen title={title} query={projectQuery} />;
  if (!billingQuery.data) return <LoadingScreen title={title} query={billingQuery} />;
  if (!termsQuery.data) return <LoadingScreen title={title} query={termsQuery} />;
  if (billingQuery.data.isBilledByApplications) {
    return (
      <Screen title={title} isNarrow>
        <ScrollContent>
          <PayApplicationNotice projectId={projectId} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <InvoiceForm
      title={title}
      project={projectQuery.data}
      billing={billingQuery.data}
      draftId={draft?.id}
      initialValues={draft ? getDraftValues(draft) : getNewInvoiceValues(termsQuery.data, billingQuery.data)}
    />
  );
}

export function NewInvoiceScreen(): ReactElement {
  return <InvoiceEditor projectId={useRouteParams<'NewInvoice'>().projectId} />;
}

export function EditInvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInvoice(useRouteParams<'EditInvoice'>().invoiceId);
  return query.data ? (
    <InvoiceEditor projectId={query.data.projectId} draft={query.data} />
  ) : (
    <LoadingScreen title={t('invoices.editInvoice')} query={query} />
  );
}
