import { formatMoney } from '@finish-tally/core/formatting';
import type { ProjectBilling } from '@finish-tally/core/schemas/projectBilling';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentBar } from '../../../../components/basics/SegmentBar';
import { NumberField } from '../../../../components/forms/NumberField';
import { Card } from '../../../../components/layouts/Card';
import { DetailRow } from '../../../../components/lists/DetailRow';
import { Tabs } from '../../../../components/navigation/Tabs';
import { Notice } from '../../../../components/states/Notice';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import type { InvoiceFormState, InvoiceFormValues } from './invoiceFormSchema';

const DRAW_UNITS = ['amount', 'percentage'] as const;

interface DrawFieldsProps {
  form: InvoiceFormState;
  projectId: string;
  billing: ProjectBilling;
  drawCents: number;
}

export function DrawFields({ form, projectId, billing, drawCents }: DrawFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { control } = form;
  const drawUnit = useWatch({ control, name: 'drawUnit' });
  const { contractValueCents, billedCents, remainingCents } = billing;
  const remainingAfterCents = remainingCents - drawCents;
  const isOverCap = remainingAfterCents < 0;

  function changeUnit(unit: InvoiceFormValues['drawUnit']): void {
    form.setValue('drawUnit', unit, { shouldDirty: true });
    form.clearErrors();
  }

  function fillRemainingAmount(): void {
    changeUnit('amount');
    form.setValue('amountCents', remainingCents, { shouldDirty: true });
  }

  function renderNotice(): ReactElement | null {
    if (contractValueCents <= 0) {
      const action = { label: t('projects.edit'), onPress: () => navigation.navigate('EditProject', { projectId }) };
      return <Notice tone="info" message={t('errors.contract_required')} actions={[action]} />;
    }
    if (remainingCents < 0) {
      return (
        <Notice
          tone="warning"
          message={t('errors.project_overbilled', { creditCents: formatMoney(-remainingCents) })}
        />
      );
    }
    if (!isOverCap) return null;
    const actions = remainingCents > 0 ? [{ label: t('invoiceForm.billTheRest'), onPress: fillRemainingAmount }] : [];
    return (
      <Notice
        tone="warning"
        message={t('invoiceForm.overCap', { amount: formatMoney(remainingCents) })}
        actions={actions}
      />
    );
  }

  return (
    <Card>
      <Tabs
        label={t('invoiceForm.drawUnit')}
        options={DRAW_UNITS.map((value) => ({ value, label: t(`invoiceForm.unit.${value}`) }))}
        value={drawUnit}
        onChange={changeUnit}
      />
      {drawUnit === 'amount' && (
        <NumberField
          control={control}
          name="amountCents"
          kind="money"
          label={t('invoiceForm.drawAmount')}
          blankValue={0}
          isLarge
        />
      )}
      {drawUnit === 'percentage' && (
        <NumberField
          control={control}
          name="contractPct"
          kind="percentage"
          label={t('invoiceForm.drawPercentage')}
          blankValue={0}
          isLarge
        />
      )}
      {renderNotice()}
      <SegmentBar
        segments={[
          { value: billedCents, color: 'primary' },
          { value: drawCents, color: isOverCap ? 'error' : 'margin' },
          { value: remainingAfterCents, color: 'divider' },
        ]}
      />
      <DetailRow label={t('billing.contract')} value={formatMoney(contractValueCents)} />
      <DetailRow label={t('invoiceForm.billedBefore')} value={formatMoney(billedCents)} />
      <DetailRow label={t('invoiceForm.thisDraw')} value={formatMoney(drawCents)} />
      <DetailRow
        label={t(isOverCap ? 'invoiceForm.overBy' : 'billing.leftToBill')}
        value={formatMoney(Math.abs(remainingAfterCents))}
      />
    </Card>
  );
}
