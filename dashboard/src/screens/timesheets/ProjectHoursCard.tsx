import type { Timesheet } from '@finish-tally/core/schemas/timesheet';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Card } from '@finish-tally/frontend/src/components/layouts/Card';
import { Column, Row } from '@finish-tally/frontend/src/components/layouts/Stack';
import { createThemedStyles } from '@finish-tally/frontend/src/hooks/useColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDecimalHours } from '../../formatDecimalHours';

export function ProjectHoursCard({ projects }: Pick<Timesheet, 'projects'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxDurationMs = projects[0]?.durationMs;
  if (!maxDurationMs) return null;

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="strong">
        {t('timesheets.hoursByProject')}
      </AppText>
      {projects.map(({ id, name, durationMs }) => (
        <Row key={id}>
          <AppText numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          <Column fill aria-hidden>
            <View style={[styles.bar, { width: `${(durationMs / maxDurationMs) * 100}%` }]} />
          </Column>
          <AppText variant="strong" align="right" style={styles.hours}>
            {formatDecimalHours(durationMs)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  name: { width: 200, maxWidth: '40%' },
  bar: { height: 12, minWidth: 12, borderRadius: 6, backgroundColor: colors.primary },
  hours: { minWidth: 72 },
}));
