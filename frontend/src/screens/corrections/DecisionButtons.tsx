import { correctionRequestSchema } from '@finish-tally/core/schemas/correctionRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/basics/Button';
import { ResponsiveColumns } from '../../components/layouts/ResponsiveColumns';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function DecisionButtons({ correctionRequestId }: { correctionRequestId: string }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const approval = useAction(
    () => api.post(`/correction-requests/${correctionRequestId}/approve`, correctionRequestSchema),
    {
      successMessage: t('timeFixes.wasApproved'),
    },
  );

  return (
    <>
      <Button
        label={t('timeFixes.approve')}
        icon="check"
        disabled={isReadOnly}
        isLoading={approval.isPending}
        onPress={approval.run}
      />
      <ResponsiveColumns minColumnWidth={130}>
        <Button
          variant="outlined"
          label={t('timeFixes.adjust')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('AdjustCorrectionRequest', { correctionRequestId })}
        />
        <Button
          variant="destructive"
          label={t('timeFixes.decline')}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('DeclineCorrectionRequest', { correctionRequestId })}
        />
      </ResponsiveColumns>
    </>
  );
}
