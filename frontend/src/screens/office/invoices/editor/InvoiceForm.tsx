import { calculateDrawCents } from '@finish-tally/core/billing/draws';
import { releaseRetainage, withholdRetainage } from '@finish-tally/core/billing/invoiceAmounts';
import { buildTimeAndMaterialsLines, sumLines } from '@finish-tally/core/billing/invoiceLines';
import { invoiceSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import type { InvoiceInput } from '@finish-tally/core/schemas/invoiceInput';
import type { Project } from '@finish-tally/core/schemas/project';
import type { ProjectBilling } from '@finish-tally/core/schemas/projectBilling';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { Section } from '../../../../components/layouts/Section';
import { ChoiceChips } from '../../../../components/lists/ChoiceChips';
import { InvoiceTotals } from '../../../../components/lists/InvoiceTotals';
import { useSession } from '../../../../contexts/SessionContext';
import { useAppNavigation, useOpenPath } from '../../../../hooks/useAppNavigation';
import { useNewId } from '../../../../hooks/useNewId';
import { useEditForm } from '../../../../hooks/useSchemaForm';
import { useHasPayApplicationScreens } from '../useHasPayApplicationScreens';
import { DrawFields } from './DrawFields';
import { getDefaultAmountCents, getDrawSize, invoiceFormSchema, type InvoiceFormValues } from './invoiceFormSchema';
import { RetainageFields } from './RetainageFields';
import { TermsFields } from './TermsFields';
import { TimeAndMaterialsFields } from './TimeAndMaterialsFields';
import { useWorkSelection } from './useWorkSelection';

interface InvoiceFormProps {
  title: string;
  project: Project;
  /** Without the draft that is being edited. */
  billing: ProjectBilling;
  draftId?: string;
  initialValues: InvoiceFormValues;
}

export function InvoiceForm({ title, project, billing, draftId, initialValues }: InvoiceFormProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useAppNavigation();
  const openPath = useOpenPath();
  const canWriteApplication = useHasPayApplicationScreens() && !draftId && billing.contractValueCents > 0;
  const newId = useNewId();
  const form = useEditForm(invoiceFormSchema, initialValues);
  const values = form.watch();
  // A contract normally covers the project's hours and materials already.
  const isSelectedByDefault = !draftId && billing.contractValueCents <= 0;
  const work = useWorkSelection(form, { projectId: project.id, draftId, isSelectedByDefault });

  const drawCents = calculateDrawCents(getDrawSize(values), billing);
  const workCents = sumLines(buildTimeAndMaterialsLines(work.selectedItems, project.markupPct, values.language));
  const amountsByType = {
    draw: withholdRetainage(drawCents, project.retainagePct, billing.retainageHeldCents),
    tm: withholdRetainage(workCents, project.retainagePct, billing.retainageHeldCents),
    retainage: releaseRetainage(Number.isNaN(values.amountCents) ? 0 : values.amountCents),
  };
  const types: InvoiceInput['type'][] = billing.retainageHeldCents > 0 ? ['draw', 'tm', 'retainage'] : ['draw', 'tm'];
  const writeApplication = {
    label: t('invoiceForm.billByApplication'),
    onPress: () => openPath(`/pay-applications/next/${project.id}`),
  };

  function changeType(type: InvoiceInput['type']): void {
    if ((type === 'retainage') !== (values.type === 'retainage')) {
      form.setValue('amountCents', getDefaultAmountCents(type, billing), { shouldDirty: true });
    }
    form.setValue('type', type, { shouldDirty: true });
    form.clearErrors();
  }

  function saveDraft(input: InvoiceInput): Promise<Invoice> {
    const body = input.type === 'tm' ? { ...input, itemIds: [...work.selectedIds] } : input;
    if (draftId) return api.put(`/invoices/${draftId}`, invoiceSchema, body);
    return api.post(`/projects/${project.id}/invoices`, invoiceSchema, { ...body, id: newId });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      summary={<InvoiceTotals amounts={amountsByType[values.type]} />}
      submitLabel={t('billing.saveAndReview')}
      successMessage={t('billing.draftWasSaved')}
      onSubmit={saveDraft}
      onSaved={draftId ? undefined : ({ id }) => navigation.replace('Invoice', { invoiceId: id })}
    >
      <Section title={project.name} action={canWriteApplication ? writeApplication : undefined}>
        <ChoiceChips
          label={t('invoiceForm.type')}
          options={types.map((value) => ({ value, label: t(`invoices.type.${value}`) }))}
          value={values.type}
          onChange={changeType}
        />
      </Section>
      {values.type === 'draw' && (
        <DrawFields form={form} projectId={project.id} billing={billing} drawCents={drawCents} />
      )}
      {values.type === 'tm' && <TimeAndMaterialsFields form={form} project={project} work={work} />}
      {values.type === 'retainage' && <RetainageFields form={form} heldCents={billing.retainageHeldCents} />}
      <TermsFields form={form} />
    </FormScreen>
  );
}
