import { getWeekday, getWeekRange } from '@finish-tally/core/calendar';
import type { AssignmentBatch } from '@finish-tally/core/schemas/assignment';
import { difference, union, xor } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Fieldset } from '../../../components/forms/Fieldset';
import { Row } from '../../../components/layouts/Stack';
import { Chip } from '../../../components/lists/ChoiceChips';
import { QueryPlaceholder } from '../../../components/states/QueryContent';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useTime';
import { DateStrip } from './DateStrip';
import { useAssignableUsers } from './useAssignments';

interface BatchFieldProps {
  control: Control<AssignmentBatch>;
}

export function UsersField({ control }: BatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const query = useAssignableUsers();
  const {
    field: { value: userIds, onChange },
    fieldState,
  } = useController({ control, name: 'userIds' });
  if (!query.data) return <QueryPlaceholder query={query} />;

  const workerIds = query.data.filter(({ role }) => role === 'worker').map(({ id }) => id);

  function renderChip(label: string, ids: string[]): ReactElement {
    const isSelected = ids.every((id) => userIds.includes(id));
    return (
      <Chip
        key={ids.join()}
        role="checkbox"
        aria-checked={isSelected}
        label={label}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? difference(userIds, ids) : union(userIds, ids))}
      />
    );
  }

  return (
    <Fieldset title={t('schedule.who')}>
      <FieldFrame errorMessage={fieldState.error?.message}>
        <Row wrap gap={8} role="group" aria-label={t('schedule.who')} style={styles.chips}>
          {workerIds.length > 1 && renderChip(t('schedule.wholeCrew'), workerIds)}
          {query.data.map(({ id, name }) => renderChip(name, [id]))}
        </Row>
      </FieldFrame>
    </Fieldset>
  );
}

export function DatesField({ control }: BatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {
    field: { value: dates, onChange },
    fieldState,
  } = useController({ control, name: 'dates' });
  const [visibleDate, setVisibleDate] = useState(dates[0] ?? today);

  return (
    <Fieldset title={t('schedule.whichDays')}>
      <FieldFrame errorMessage={fieldState.error?.message} hint={dates.map((date) => format.date(date)).join(' · ')}>
        <DateStrip
          variant="field"
          week={getWeekRange(visibleDate, getWeekday(today))}
          selectedDates={dates}
          onPressDate={(date) => onChange(xor(dates, [date]).sort())}
          onChangeWeek={setVisibleDate}
        />
      </FieldFrame>
    </Fieldset>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, marginTop: -8 } });
