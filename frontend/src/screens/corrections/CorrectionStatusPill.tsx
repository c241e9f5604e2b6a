import type { CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconTileProps } from '../../components/basics/IconTile';
import { Pill } from '../../components/basics/Pill';

export const CORRECTION_STATUS_ICONS: Record<CorrectionRequest['status'], Pick<IconTileProps, 'icon' | 'tone'>> = {
  pending: { icon: 'clock-edit-outline', tone: 'warning' },
  approved: { icon: 'check', tone: 'success' },
  declined: { icon: 'close', tone: 'error' },
};

export function CorrectionStatusPill({ status }: Pick<CorrectionRequest, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Pill {...CORRECTION_STATUS_ICONS[status]} label={t(`timeFixes.status.${status}`)} />;
}
