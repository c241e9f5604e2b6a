import { formatMoney } from '@finish-tally/core/formatting';
import type { Project } from '@finish-tally/core/schemas/project';
import {
  MAX_SCHEDULE_ROW_COUNT,
  scheduleOfValuesInputSchema,
  scheduleOfValuesSchema,
  type ScheduleOfValues,
} from '@finish-tally/core/schemas/scheduleOfValues';
import { Button } from '@finish-tally/frontend/src/components/basics/Button';
import { IconButton } from '@finish-tally/frontend/src/components/basics/IconButton';
import { Fieldset } from '@finish-tally/frontend/src/components/forms/Fieldset';
import { FormScreen } from '@finish-tally/frontend/src/components/forms/FormScreen';
import { NumberField } from '@finish-tally/frontend/src/components/forms/NumberField';
import { TextField } from '@finish-tally/frontend/src/components/forms/TextField';
import { Column, Row } from '@finish-tally/frontend/src/components/layouts/Stack';
import { DetailRow } from '@finish-tally/frontend/src/components/lists/DetailRow';
import { Notice } from '@finish-tally/frontend/src/components/states/Notice';
import { useSession } from '@finish-tally/frontend/src/contexts/SessionContext';
import { useEditForm } from '@finish-tally/frontend/src/hooks/useSchemaForm';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { replaceNaNWithZero } from './applicationFormValues';

const BLANK_ROW = { description: '', scheduledValueCents: 0 };

function getInitialRows({ rows, proposalRows }: ScheduleOfValues): ScheduleOfValues['proposalRows'] {
  if (rows.length > 0) return rows;
  return proposalRows.length > 0 ? proposalRows : [BLANK_ROW, BLANK_ROW, BLANK_ROW];
}

interface ScheduleOfValuesFormProps {
  project: Project;
  schedule: ScheduleOfValues;
  onSaved?: () => void;
}

export function ScheduleOfValuesForm({ project, schedule, onSaved }: ScheduleOfValuesFormProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useEditForm(scheduleOfValuesInputSchema, { rows: getInitialRows(schedule) });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const allocatedCents = sumBy(useWatch({ control, name: 'rows' }), (row) =>
    replaceNaNWithZero(row.scheduledValueCents),
  );
  const unallocatedCents = schedule.contractBaseCents - allocatedCents;

  const summary = (
    <>
      <DetailRow label={t('payApplications.lines.contractBaseCents')} value={formatMoney(schedule.contractBaseCents)} />
      <DetailRow
        isTotal
        label={t(unallocatedCents < 0 ? 'scheduleOfValues.overAllocated' : 'scheduleOfValues.leftToAllocate')}
        value={formatMoney(Math.abs(unallocatedCents))}
      />
    </>
  );
  return (
    <FormScreen
      title={t('scheduleOfValues.title')}
      form={form}
      summary={summary}
      submitLabel={t('scheduleOfValues.saveAndContinue')}
      onSubmit={(input) => api.put(`/projects/${project.id}/schedule-of-values`, scheduleOfValuesSchema, input)}
      onSaved={onSaved}
    >
      {schedule.isLocked && <Notice tone="info" message={t('errors.schedule_of_values_locked')} />}
      <Fieldset title={project.name} description={t('scheduleOfValues.help')}>
        {fields.map(({ id }, index) => {
          const number = index + 1;
          return (
            <Row key={id} wrap gap={8} align="flex-start">
              <Column style={styles.description}>
                <TextField
                  control={control}
                  name={`rows.${index}.description`}
                  label={t('scheduleOfValues.description', { number })}
                />
              </Column>
              <Column style={styles.value}>
                <NumberField
                  control={control}
                  name={`rows.${index}.scheduledValueCents`}
                  kind="money"
                  blankValue={0}
                  label={t('scheduleOfValues.value', { number })}
                />
              </Column>
              <Column style={styles.removeButton}>
                <IconButton
                  icon="trash-can-outline"
                  label={t('scheduleOfValues.removeRow', { number })}
                  onPress={() => remove(index)}
                />
              </Column>
            </Row>
          );
        })}
        <Button
          variant="tonal"
          icon="plus"
          label={t('scheduleOfValues.addRow')}
          disabled={fields.length >= MAX_SCHEDULE_ROW_COUNT}
          onPress={() => append(BLANK_ROW)}
        />
      </Fieldset>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexBasis: 200 },
  value: { width: 180 },
  removeButton: { paddingTop: 8 },
});
