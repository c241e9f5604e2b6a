import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Icon } from '../../../components/basics/Icon';
import { Section } from '../../../components/layouts/Section';
import { Row } from '../../../components/layouts/Stack';
import { useSession } from '../../../contexts/SessionContext';
import { useSchedule, useSeenReport } from '../../../hooks/useSchedule';
import { useToday } from '../../../hooks/useTime';
import { ClockButton } from './ClockButton';
import { ClockLayout } from './ClockLayout';
import { GreetingHero } from './GreetingHero';
import { ProjectPicker } from './ProjectPicker';
import { useClockTap } from './useClockTap';
import { useProjectSuggestions } from './useProjectSuggestions';

export function ClockedOutView({ snapshot }: { snapshot: ClockSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly } = useSession();
  const recordTap = useClockTap();
  const suggestions = useProjectSuggestions(snapshot);
  const [chosenProjectId, setChosenProjectId] = useState<string>();
  const selected = suggestions.find(({ projectId }) => projectId === chosenProjectId) ?? suggestions[0];
  const today = useToday();
  const { data: schedule, dataUpdatedAt } = useSchedule();
  useSeenReport(schedule?.items.filter(({ date }) => date === today) ?? [], dataUpdatedAt);

  const footer = (
    <>
      <ClockButton
        kind="clockIn"
        label={t('clock.clockIn')}
        disabled={isReadOnly}
        onPress={() => selected && recordTap((clock) => clock.clockIn(selected))}
      />
      <Row gap={4} justify="center">
        <Icon name="map-marker-outline" size={16} />
        <AppText variant="secondary" maxFontSizeMultiplier={1.2} style={styles.note}>
          {t('clock.locationNote')}
        </AppText>
      </Row>
    </>
  );
  return (
    <ClockLayout hero={<GreetingHero snapshot={snapshot} />} footer={footer}>
      <Section title={t('clock.whereAreYou')}>
        <ProjectPicker suggestions={suggestions} selected={selected} onSelect={setChosenProjectId} />
      </Section>
    </ClockLayout>
  );
}

const styles = StyleSheet.create({ note: { flexShrink: 1 } });
