import { HOUR_MS } from '@finish-tally/core/calendar';
import { formatMoney, formatNumber, formatWholeDollars } from '@finish-tally/core/formatting';
import type { Project } from '@finish-tally/core/schemas/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/layouts/Card';
import { Column } from '../../../components/layouts/Stack';
import { DetailRow } from '../../../components/lists/DetailRow';
import { Notice } from '../../../components/states/Notice';
import type { ColorName } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useLaborCostText } from '../../../hooks/useLaborCostText';
import { CostBar } from './projectFigures';

function Swatch({ color }: { color: ColorName }): ReactElement {
  return <View style={[styles.swatch, { backgroundColor: useColors()[color] }]} />;
}

export function ProjectCostCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const getCostText = useLaborCostText();
  const { contractValueCents, changeOrdersCents, budgetHours, laborMs } = project;
  const hasContract = contractValueCents !== 0;
  const hours = formatNumber(Math.round(laborMs / HOUR_MS));
  const laborHours =
    budgetHours === null ? `${hours}h` : t('projects.hoursOfBudget', { hours, budget: formatNumber(budgetHours) });
  const contractParts = `${formatWholeDollars(project.contractBaseCents)} ${changeOrdersCents < 0 ? '−' : '+'} ${formatWholeDollars(Math.abs(changeOrdersCents))}`;

  return (
    <Card>
      <DetailRow
        label={t('projects.contract')}
        value={hasContract ? formatMoney(contractValueCents) : t('projects.noContract')}
        caption={changeOrdersCents === 0 ? undefined : t('projects.contractParts', { parts: contractParts })}
      />
      <CostBar project={project} height={14} />
      <Column gap={8}>
        <DetailRow
          leading={<Swatch color="primary" />}
          label={`${t('projects.labor')} · ${laborHours}`}
          value={getCostText({ costCents: project.laborCostCents, unpricedMs: project.unpricedMs })}
        />
        {project.laborBurdenCents > 0 && (
          <DetailRow
            leading={<Swatch color="primary" />}
            label={t('projects.laborBurden')}
            value={formatMoney(project.laborBurdenCents)}
          />
        )}
        <DetailRow
          leading={<Swatch color="materials" />}
          label={t('projects.materials')}
          value={formatMoney(project.materialsCostCents)}
        />
        <DetailRow
          leading={<Swatch color="margin" />}
          label={t('projects.margin')}
          value={hasContract ? formatMoney(project.marginCents) : '—'}
        />
      </Column>
      {budgetHours !== null && laborMs > budgetHours * HOUR_MS && (
        <Notice tone="warning" message={t('projects.overBudget')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
