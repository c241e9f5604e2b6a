import type { PayApplication } from '@finish-tally/core/schemas/payApplication';
import { Pill, type PillProps } from '@finish-tally/frontend/src/components/basics/Pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const STATUS_STYLES: Record<PayApplication['status'], Omit<PillProps, 'label'>> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  issued: { tone: 'success', icon: 'lock' },
  void: { tone: 'neutral', icon: 'cancel' },
};

export function ApplicationStatusPill({ status }: Pick<PayApplication, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill {...STATUS_STYLES[status]} label={t(`payApplications.status.${status}`)} />;
}
