import { SUMMARY_LINES } from '@finish-tally/core/billing/payApplicationFigures';
import { formatMoney } from '@finish-tally/core/formatting';
import type { PayApplicationFigures } from '@finish-tally/core/schemas/payApplication';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Card } from '@finish-tally/frontend/src/components/layouts/Card';
import { ResponsiveColumns } from '@finish-tally/frontend/src/components/layouts/ResponsiveColumns';
import { Section } from '@finish-tally/frontend/src/components/layouts/Section';
import { DetailRow } from '@finish-tally/frontend/src/components/lists/DetailRow';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** The contract, work and retainage, then the payment that follows from them. */
const LINE_GROUPS = partition(SUMMARY_LINES, ({ lineNumber }) => lineNumber < '6');

export function ApplicationSummary({ figures }: { figures: PayApplicationFigures }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('payApplications.summary')}>
      <ResponsiveColumns>
        {LINE_GROUPS.map((lines, index) => (
          <Card key={index} style={styles.card}>
            {lines.map(({ lineNumber, field }) => (
              <DetailRow
                key={field}
                leading={
                  <AppText variant="label" color="mutedText" style={styles.lineNumber}>
                    {lineNumber}
                  </AppText>
                }
                label={t(`payApplications.lines.${field}`)}
                value={formatMoney(figures[field])}
                isTotal={field === 'currentPaymentDueCents'}
              />
            ))}
          </Card>
        ))}
      </ResponsiveColumns>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  lineNumber: { minWidth: 20 },
});
