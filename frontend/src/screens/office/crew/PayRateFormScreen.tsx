import { findEffectiveRate } from '@finish-tally/core/pricing/workSegments';
import {
  hourlyRateCentsSchema,
  payRateInputSchema,
  payRateSchema,
  type PayRate,
  type PayRateInput,
} from '@finish-tally/core/schemas/payRate';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Fieldset } from '../../../components/forms/Fieldset';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useSession } from '../../../contexts/SessionContext';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useNewId } from '../../../hooks/useNewId';
import { useEditForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useTime';
import { useRateImpactText } from './useRateImpactText';
import { usePayRateHistory, useUser } from './useUser';

/** The form starts with a null `hourlyRateCents` for a person's first rate. */
const payRateFormSchema = payRateInputSchema
  .omit({ id: true })
  .extend({ hourlyRateCents: z.custom<number | null>().pipe(hourlyRateCentsSchema) });

interface PayRateFormProps {
  title: string;
  userId: string;
  initialValues: z.input<typeof payRateFormSchema>;
  /** The rate that is being corrected. */
  removedRateId?: string;
  saveRate: (input: PayRateInput) => Promise<PayRate>;
}

function PayRateForm({ title, userId, initialValues, removedRateId, saveRate }: PayRateFormProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const user = useUser(userId).data;
  const fetchImpactText = useRateImpactText(userId);
  const form = useEditForm(payRateFormSchema, initialValues);
  const { control } = form;
  // The confirmation follows a request, and iOS cannot present it if the date picker was opened meanwhile.
  const isSubmitting = useIsMutating() > 0;

  async function confirmAndSave(addedRate: PayRateInput): Promise<PayRate | null> {
    const message = await fetchImpactText({ removedRateId, addedRate });
    if (message === null) return saveRate(addedRate);
    const isConfirmed = await requestConfirmation({
      title: t('payRates.repriceTitle'),
      message,
      confirmLabel: t('payRates.reprice'),
    });
    return isConfirmed ? saveRate(addedRate) : null;
  }

  return (
    <FormScreen title={title} form={form} successMessage={t('payRates.wasSaved')} onSubmit={confirmAndSave}>
      <Fieldset title={user?.name ?? t('common.worker')}>
        <NumberField control={control} name="hourlyRateCents" kind="money" isLarge label={t('payRates.hourlyPay')} />
        <NumberField
          control={control}
          name="billRateCents"
          kind="money"
          label={t('payRates.billRate')}
          hint={t('payRates.billRateHint')}
        />
        <View pointerEvents={isSubmitting ? 'none' : 'auto'}>
          <DateTimeField
            control={control}
            name="effectiveFrom"
            mode="date"
            label={t('payRates.startsOn')}
            hint={t('payRates.startsOnHint')}
          />
        </View>
      </Fieldset>
    </FormScreen>
  );
}

export function NewPayRateScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { userId } = useRouteParams<'NewPayRate'>();
  const query = usePayRateHistory(userId);
  const today = useToday();
  const id = useNewId();
  if (!query.data) return <LoadingScreen title={t('payRates.add')} query={query} />;

  const { hourlyRateCents = null, billRateCents = null } = findEffectiveRate(query.data.items, today) ?? {};
  return (
    <PayRateForm
      title={t('payRates.add')}
      userId={userId}
      initialValues={{ hourlyRateCents, billRateCents, effectiveFrom: query.data.firstUnpricedDate ?? today }}
      saveRate={(input) => api.post(`/users/${userId}/pay-rates`, payRateSchema, { id, ...input })}
    />
  );
}

export function EditPayRateScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { userId, payRateId } = useRouteParams<'EditPayRate'>();
  const path = `/pay-rates/${payRateId}`;
  const query = useApiQuery(path, payRateSchema);
  if (!query.data) return <LoadingScreen title={t('payRates.correct')} query={query} />;

  return (
    <PayRateForm
      title={t('payRates.correct')}
      userId={userId}
      initialValues={query.data}
      removedRateId={payRateId}
      saveRate={(patch) => api.patch(path, payRateSchema, patch)}
    />
  );
}
