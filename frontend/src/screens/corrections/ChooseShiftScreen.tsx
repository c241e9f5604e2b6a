import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/basics/IconTile';
import { RowCard } from '../../components/layouts/Card';
import { Screen } from '../../components/layouts/Screen';
import { Section } from '../../components/layouts/Section';
import { ListRow } from '../../components/lists/ListRow';
import { ResponsiveList } from '../../components/lists/ResponsiveList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useLocalClock } from '../../hooks/useLocalClock';

/** The first step of a request: one of the worker's recent shifts, or a missed one. */
export function ChooseShiftScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const localClock = useLocalClock();
  const items = localClock.data?.entries.filter((entry) => !entry.deletedAt).reverse();

  const header = (
    <>
      <RowCard>
        <ListRow
          leading={<IconTile icon="calendar-plus" />}
          title={t('timeFixes.addMissedShift')}
          subtitle={t('timeFixes.addMissedShiftHint')}
          onPress={() => navigation.replace('NewCorrectionRequest')}
        />
      </RowCard>
      <Section title={t('timeFixes.chooseShift')} />
    </>
  );
  return (
    <Screen title={t('timeFixes.ask')} isNarrow>
      <ResponsiveList
        query={{ ...localClock, data: items && { items } }}
        header={header}
        renderItem={(entry, onPress) => (
          <ListRow title={format.shiftTimes(entry)} subtitle={entry.projectName} onPress={onPress} />
        )}
        getGroupTitle={(entry) => format.instantDate(entry.clockIn, 'long')}
        onPressItem={({ id }) => navigation.replace('NewCorrectionRequest', { timeEntryId: id })}
        emptyState={{ icon: 'history', title: t('timeFixes.noShiftsTitle'), message: t('timeFixes.noShiftsMessage') }}
      />
    </Screen>
  );
}
