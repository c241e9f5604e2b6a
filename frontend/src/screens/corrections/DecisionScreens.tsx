import { correctionDeclineSchema, correctionRequestSchema } from '@finish-tally/core/schemas/correctionRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { ShiftFormScreen } from '../../components/forms/shift/ShiftFormScreen';
import { TextField } from '../../components/forms/TextField';
import { Card } from '../../components/layouts/Card';
import { LoadingScreen } from '../../components/states/LoadingScreen';
import { useSession } from '../../contexts/SessionContext';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useCorrectionRequest } from '../../hooks/useCorrectionRequests';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ShiftComparison } from './ShiftComparison';

export function AdjustCorrectionRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const query = useCorrectionRequest(useRouteParams<'AdjustCorrectionRequest'>().correctionRequestId);
  const request = query.data;
  if (!request) return <LoadingScreen title={t('timeFixes.adjustTitle')} query={query} />;

  return (
    <ShiftFormScreen
      title={t('timeFixes.adjustTitle')}
      shift={request}
      initialValues={{ userId: request.userId }}
      noteLabel={t('timeFixes.decisionNote')}
      hint={t('timeFixes.adjustHint', { name: request.userName })}
      submitLabel={t('timeFixes.approveAdjusted')}
      successMessage={t('timeFixes.wasApproved')}
      onSubmit={({ projectId, clockIn, clockOut, note }) =>
        api.post(`/correction-requests/${request.id}/approve`, correctionRequestSchema, {
          projectId,
          clockIn,
          clockOut,
          decisionNote: note,
        })
      }
    />
  );
}

export function DeclineCorrectionRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { correctionRequestId } = useRouteParams<'DeclineCorrectionRequest'>();
  const request = useCorrectionRequest(correctionRequestId).data;
  const form = useSchemaForm(correctionDeclineSchema, { decisionNote: '' });
  return (
    <FormScreen
      title={t('timeFixes.declineTitle')}
      form={form}
      submitLabel={t('timeFixes.declineTitle')}
      successMessage={t('timeFixes.wasDeclined')}
      onSubmit={(input) =>
        api.post(`/correction-requests/${correctionRequestId}/decline`, correctionRequestSchema, input)
      }
    >
      <Card>
        <TextField
          control={form.control}
          name="decisionNote"
          kind="multiline"
          label={t('timeFixes.decisionNote')}
          hint={t('timeFixes.declineHint')}
        />
      </Card>
      {request && <ShiftComparison request={request} />}
    </FormScreen>
  );
}
