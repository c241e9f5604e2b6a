import {
  companyDetailsSchema,
  companySettingsSchema,
  type CompanySettings,
} from '@finish-tally/core/schemas/companySettings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fieldset } from '../../../components/forms/Fieldset';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useSession } from '../../../contexts/SessionContext';
import { useEditForm } from '../../../hooks/useSchemaForm';
import { useCompanySettings } from './useCompanySettings';

function CompanyDetailsForm({ settings }: { settings: CompanySettings }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useEditForm(companyDetailsSchema, settings);
  const { control } = form;
  return (
    <FormScreen
      title={t('settings.company')}
      form={form}
      successMessage={t('common.saved')}
      onSubmit={(patch) => api.patch('/company', companySettingsSchema, patch)}
    >
      <Fieldset title={t('settings.letterhead')} description={t('settings.letterheadHint')}>
        <TextField control={control} name="name" kind="name" label={t('settings.companyName')} />
        <TextField control={control} name="address" kind="name" label={t('common.address')} />
        <TextField control={control} name="phone" kind="phone" label={t('common.phone')} />
        <TextField control={control} name="licenseNumber" kind="code" label={t('settings.licenseNumber')} />
      </Fieldset>
      <Fieldset title={t('settings.documents')}>
        <TextField control={control} name="defaultTerms" kind="multiline" label={t('settings.defaultTerms')} />
        <TextField
          control={control}
          name="paymentInstructions"
          kind="multiline"
          label={t('settings.paymentInstructions')}
        />
        <NumberField
          control={control}
          name="nextInvoiceNumber"
          kind="identifier"
          label={t('settings.nextInvoiceNumber')}
          hint={t('settings.nextInvoiceNumberHint')}
        />
      </Fieldset>
    </FormScreen>
  );
}

export function CompanyDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCompanySettings();
  return query.data ? (
    <CompanyDetailsForm settings={query.data} />
  ) : (
    <LoadingScreen title={t('settings.company')} query={query} />
  );
}
