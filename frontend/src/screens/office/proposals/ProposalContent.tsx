import { formatMoney, formatNumber } from '@finish-tally/core/formatting';
import { calculateLineCents } from '@finish-tally/core/proposalTotals';
import type { Proposal, ProposalLine } from '@finish-tally/core/schemas/proposal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { Card, RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { DetailRow } from '../../../components/lists/DetailRow';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormat } from '../../../hooks/useFormat';

function LineRow({ line }: { line: ProposalLine }): ReactElement {
  const [summary = '', ...details] = line.description.split('\n');
  if (line.quantity !== 1) details.push(`${formatNumber(line.quantity)} × ${formatMoney(line.unitPriceCents)}`);
  return <ListRow title={summary} subtitle={details.join('\n')} value={formatMoney(calculateLineCents(line))} />;
}

export function ProposalContent({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lines, totalCents, notes, validUntil, signedAt } = proposal;
  const validity =
    validUntil && !signedAt ? t('proposals.validThrough', { date: format.date(validUntil, 'withYear') }) : undefined;
  const total = <DetailRow isTotal label={t('common.total')} value={formatMoney(totalCents)} caption={validity} />;
  return (
    <>
      <Section title={t('proposals.lines')}>
        <RowCard footer={total}>
          {lines.map((line, index) => (
            <LineRow key={index} line={line} />
          ))}
        </RowCard>
      </Section>
      {notes !== null && (
        <Section title={t('proposals.notes')}>
          <Card>
            <AppText>{notes}</AppText>
          </Card>
        </Section>
      )}
    </>
  );
}
