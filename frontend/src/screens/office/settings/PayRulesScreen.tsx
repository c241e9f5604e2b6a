import {
  companySettingsSchema,
  payRulesSchema,
  type CompanySettings,
  type PayRules,
} from '@finish-tally/core/schemas/companySettings';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Fieldset } from '../../../components/forms/Fieldset';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { SelectField } from '../../../components/forms/SelectField';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { Notice } from '../../../components/states/Notice';
import { useSession } from '../../../contexts/SessionContext';
import { useEditForm } from '../../../hooks/useSchemaForm';
import { useCompanySettings } from './useCompanySettings';
import { usePayRuleOptions } from './usePayRuleOptions';

function PayRulesForm({ settings }: { settings: CompanySettings }): ReactElement {
  const { t } = useTranslation();
  const { api, synchronize } = useSession();
  const { timeZones, weekdays, overtimeRules } = usePayRuleOptions(settings.timeZone);
  const form = useEditForm(payRulesSchema, settings);
  const { control } = form;
  const overtimeRule = useWatch({ control, name: 'overtimeRule' });
  const isCalendarFixed = settings.hasIssuedStatements;

  async function saveRules(rules: PayRules): Promise<void> {
    await api.patch('/company', companySettingsSchema, rules);
    // The device prices time with the rules in the user's profile.
    await synchronize();
  }

  return (
    <FormScreen title={t('settings.payRules')} form={form} successMessage={t('common.saved')} onSubmit={saveRules}>
      <Notice tone="info" message={t(isCalendarFixed ? 'settings.appliesNextWeek' : 'settings.repricesEverything')} />
      <Fieldset title={t('settings.workweek')}>
        <SelectField
          control={control}
          name="timeZone"
          label={t('settings.timeZone')}
          options={timeZones}
          disabled={isCalendarFixed}
        />
        <SelectField
          control={control}
          name="weekStart"
          label={t('settings.weekStart')}
          options={weekdays}
          disabled={isCalendarFixed}
        />
      </Fieldset>
      <Fieldset title={t('common.overtime')}>
        <SelectField
          control={control}
          name="overtimeRule"
          label={t('settings.overtimeRule')}
          options={overtimeRules}
          hint={t(`settings.rules.${overtimeRule}.description`)}
        />
        <NumberField
          control={control}
          name="otThresholdHours"
          kind="decimal"
          label={t('settings.threshold')}
          hint={t('settings.thresholdHint')}
        />
        <NumberField
          control={control}
          name="otMultiplier"
          kind="decimal"
          label={t('settings.multiplier')}
          hint={t('settings.multiplierHint')}
        />
      </Fieldset>
      <Fieldset title={t('settings.jobCosts')}>
        <NumberField
          control={control}
          name="laborBurdenPct"
          kind="percentage"
          blankValue={0}
          label={t('settings.burden')}
          hint={t('settings.burdenHint')}
        />
      </Fieldset>
    </FormScreen>
  );
}

export function PayRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCompanySettings();
  return query.data ? (
    <PayRulesForm settings={query.data} />
  ) : (
    <LoadingScreen title={t('settings.payRules')} query={query} />
  );
}
