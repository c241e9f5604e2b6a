import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillProps } from '../basics/Pill';
import type { DocumentStatus } from './SignableDocument';

const STATUS_STYLES: Record<DocumentStatus, Pick<PillProps, 'tone' | 'icon'>> = {
  draft: { tone: 'neutral', icon: 'pencil' },
  sent: { tone: 'info', icon: 'send' },
  opened: { tone: 'info', icon: 'eye' },
  accepted: { tone: 'success', icon: 'check-decagram' },
  approved: { tone: 'success', icon: 'lock' },
  declined: { tone: 'error', icon: 'close-circle' },
  expired: { tone: 'warning', icon: 'clock-alert' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  superseded: { tone: 'neutral', icon: 'swap-horizontal' },
};

export function StatusPill({ status }: { status: DocumentStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`signing.status.${status}`)} {...STATUS_STYLES[status]} />;
}
