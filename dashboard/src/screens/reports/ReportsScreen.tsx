import { getLastWeek, PERIOD_TYPES } from '@finish-tally/core/payroll/payPeriods';
import { EXPORT_FORMATS } from '@finish-tally/core/schemas/export';
import { Fieldset } from '@finish-tally/frontend/src/components/forms/Fieldset';
import { PeriodPicker } from '@finish-tally/frontend/src/components/forms/PeriodPicker';
import { ResponsiveColumns } from '@finish-tally/frontend/src/components/layouts/ResponsiveColumns';
import { Screen } from '@finish-tally/frontend/src/components/layouts/Screen';
import { ScrollContent } from '@finish-tally/frontend/src/components/layouts/ScrollContent';
import { Column } from '@finish-tally/frontend/src/components/layouts/Stack';
import { ListToolbar } from '@finish-tally/frontend/src/components/lists/ListToolbar';
import { OptionRow } from '@finish-tally/frontend/src/components/lists/OptionRow';
import { usePeriodParams } from '@finish-tally/frontend/src/hooks/usePeriodParams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { LaborFilterChips } from '../../components/LaborFilterChips';
import { EXPORT_NAMES, FileFieldset } from './FileFieldset';

const reportChoiceSchema = z.object({
  report: z.enum(EXPORT_NAMES).catch('timesheet'),
  format: z.enum(EXPORT_FORMATS).catch('xlsx'),
});

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { period, filter, params = {}, setParams } = usePeriodParams(getLastWeek);
  const { report, format } = reportChoiceSchema.parse(params);
  const hasFilters = report !== 'gusto' && report !== 'quickbooks';

  return (
    <Screen title={t('sections.reports')}>
      <ScrollContent>
        <ResponsiveColumns>
          <Fieldset stepNumber={1} title={t('reports.chooseReport')}>
            <View role="radiogroup" aria-label={t('reports.chooseReport')} style={styles.options}>
              {EXPORT_NAMES.map((name) => (
                <OptionRow
                  key={name}
                  label={t(`reports.types.${name}.title`)}
                  description={t(`reports.types.${name}.description`)}
                  isSelected={name === report}
                  onPress={() => setParams({ report: name })}
                />
              ))}
            </View>
          </Fieldset>
          <Column>
            <Fieldset stepNumber={2} title={t('reports.chooseDates')} description={t('reports.periodLimit')}>
              <ListToolbar>
                <PeriodPicker period={period} types={PERIOD_TYPES} onChange={setParams} />
              </ListToolbar>
              {hasFilters && (
                <ListToolbar>
                  <LaborFilterChips filter={filter} hasWorkerFilter={report !== 'job-costs'} onChange={setParams} />
                </ListToolbar>
              )}
            </Fieldset>
            <FileFieldset
              report={report}
              period={period}
              filter={filter}
              format={format}
              onChangeFormat={(value) => setParams({ format: value })}
            />
          </Column>
        </ResponsiveColumns>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -16 } });
