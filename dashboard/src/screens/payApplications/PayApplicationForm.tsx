import { sumColumn } from '@finish-tally/core/billing/payApplicationFigures';
import { formatMoney } from '@finish-tally/core/formatting';
import {
  payApplicationSchema,
  type NextPayApplication,
  type PayApplication,
} from '@finish-tally/core/schemas/payApplication';
import type { Project } from '@finish-tally/core/schemas/project';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Figure } from '@finish-tally/frontend/src/components/basics/Figure';
import { DateTimeField } from '@finish-tally/frontend/src/components/forms/DateTimeField';
import { FormScreen } from '@finish-tally/frontend/src/components/forms/FormScreen';
import { NumberField } from '@finish-tally/frontend/src/components/forms/NumberField';
import { Card } from '@finish-tally/frontend/src/components/layouts/Card';
import { ResponsiveColumns } from '@finish-tally/frontend/src/components/layouts/ResponsiveColumns';
import { Section } from '@finish-tally/frontend/src/components/layouts/Section';
import { Row } from '@finish-tally/frontend/src/components/layouts/Stack';
import { Notice } from '@finish-tally/frontend/src/components/states/Notice';
import { useSession } from '@finish-tally/frontend/src/contexts/SessionContext';
import { useNewId } from '@finish-tally/frontend/src/hooks/useNewId';
import { useEditForm } from '@finish-tally/frontend/src/hooks/useSchemaForm';
import { useToday } from '@finish-tally/frontend/src/hooks/useTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  applicationFormSchema,
  calculateLiveFigures,
  getInitialValues,
  toProgress,
  type ApplicationFormValues,
} from './applicationFormValues';
import { ApplicationSummary } from './ApplicationSummary';
import { usePayApplicationNavigation } from './payApplicationNavigation';
import { EditableSheet } from './sheet/EditableSheet';

const FOOTER_FIELDS = [
  'completedCents',
  'retainageCents',
  'previousCertificatesCents',
  'currentPaymentDueCents',
] as const;

interface PayApplicationFormProps {
  project: Project;
  next: NextPayApplication;
  /** The draft or void application whose amounts fill the form. */
  source: PayApplication | null;
}

export function PayApplicationForm({ project, next, source }: PayApplicationFormProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = usePayApplicationNavigation();
  const newId = useNewId();
  const form = useEditForm(applicationFormSchema, getInitialValues(next, source, useToday()));
  const { control } = form;
  const values = form.watch();
  const figures = calculateLiveFigures(next, values);
  const isFirstApplication = next.previousPeriodEnd === null;
  const previousWorkCents = sumColumn(figures.rows, 'previousWorkCents');
  const editSchedule = {
    label: t('scheduleOfValues.edit'),
    onPress: () => navigation.navigate('ScheduleOfValues', { projectId: project.id }),
  };

  function saveDraft({ progress, ...fields }: ApplicationFormValues): Promise<PayApplication> {
    // `progress` can still hold rows that have been removed from the schedule.
    const input = { ...fields, rows: figures.rows.map(toProgress) };
    if (next.draft) return api.put(`/pay-applications/${next.draft.id}`, payApplicationSchema, input);
    return api.post(`/projects/${project.id}/pay-applications`, payApplicationSchema, { ...input, id: newId });
  }

  return (
    <FormScreen
      title={`${t('payApplications.numbered', { number: next.number })} · ${project.name}`}
      isNarrow={false}
      form={form}
      summary={
        <Row wrap>
          {FOOTER_FIELDS.map((field) => (
            <Figure key={field} label={t(`payApplications.lines.${field}`)} value={formatMoney(figures[field])} />
          ))}
        </Row>
      }
      submitLabel={t('billing.saveAndReview')}
      successMessage={t('billing.draftWasSaved')}
      onSubmit={saveDraft}
      onSaved={({ id }) => navigation.popTo('PayApplication', { applicationId: id })}
    >
      <Card>
        <ResponsiveColumns minColumnWidth={240}>
          <DateTimeField control={control} name="periodEnd" mode="date" label={t('payApplications.periodEnd')} />
          <NumberField
            control={control}
            name="workRetainagePct"
            kind="percentage"
            blankValue={0}
            label={t('payApplications.workRetainage')}
            hint={isFirstApplication ? undefined : t('payApplications.retainageHint')}
          />
          <NumberField
            control={control}
            name="storedRetainagePct"
            kind="percentage"
            blankValue={0}
            label={t('payApplications.storedRetainage')}
          />
        </ResponsiveColumns>
      </Card>
      {isFirstApplication && previousWorkCents !== 0 && (
        <Notice tone="info" message={t('payApplications.earlierBilling', { amount: formatMoney(previousWorkCents) })} />
      )}
      <Section title={t('payApplications.continuationSheet')} action={isFirstApplication ? editSchedule : undefined}>
        <EditableSheet
          rows={figures.rows}
          progress={values.progress}
          onChange={(row) =>
            form.setValue(
              'progress',
              { ...values.progress, [row.rowId]: row },
              { shouldDirty: true, shouldValidate: form.formState.isSubmitted },
            )
          }
        />
        <AppText variant="secondary">{t('payApplications.keyboardHint')}</AppText>
      </Section>
      <ApplicationSummary figures={figures} />
    </FormScreen>
  );
}
