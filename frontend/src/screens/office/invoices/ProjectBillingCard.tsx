import { formatMoney } from '@finish-tally/core/formatting';
import type { Project } from '@finish-tally/core/schemas/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { Figure } from '../../../components/basics/Figure';
import { Card } from '../../../components/layouts/Card';
import { Row } from '../../../components/layouts/Stack';
import { useProjectBilling } from './useBillingQueries';

/** Renders nothing until the project has been billed, since invoices are optional. */
export function ProjectBillingCard({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const billing = useProjectBilling(project.id).data;
  if (!billing || (billing.invoiceCount === 0 && billing.billedCents === 0)) return null;

  const { billedCents, paidCents, remainingCents } = billing;
  const hasContract = billing.contractValueCents > 0;
  const profitCents = billedCents - project.totalCostCents;
  const noteAmounts = [
    { key: 'billing.retainageNote', cents: billing.retainageHeldCents },
    { key: 'billing.draftNote', cents: billing.draftCents },
    { key: 'billing.openingNote', cents: project.openingBilledCents },
  ] as const;
  const notes = noteAmounts
    .filter(({ cents }) => cents !== 0)
    .map(({ key, cents }) => t(key, { amount: formatMoney(cents) }));

  return (
    <Card>
      <Row wrap align="flex-start">
        <Figure label={t('billing.billed')} value={formatMoney(billedCents)} />
        <Figure label={t('billing.paid')} value={formatMoney(paidCents)} />
        {hasContract && (
          <Figure
            label={t(remainingCents < 0 ? 'billing.creditOwed' : 'billing.leftToBill')}
            value={formatMoney(Math.abs(remainingCents))}
            valueColor={remainingCents < 0 ? 'error' : undefined}
          />
        )}
        {!hasContract && billing.hasTimeAndMaterials && (
          <Figure
            label={t('billing.billedMinusCost')}
            value={formatMoney(profitCents)}
            valueColor={profitCents < 0 ? 'error' : 'success'}
          />
        )}
      </Row>
      {notes.length > 0 && <AppText variant="secondary">{notes.join(' ')}</AppText>}
    </Card>
  );
}
