import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Command } from '../../../../components/basics/Button';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { ResponsiveColumns } from '../../../../components/layouts/ResponsiveColumns';
import { ErrorNotice } from '../../../../components/states/ErrorNotice';
import { Notice } from '../../../../components/states/Notice';
import { useServices } from '../../../../contexts/AppContext';
import { useSession } from '../../../../contexts/SessionContext';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useNewId } from '../../../../hooks/useNewId';
import { getTypedDetails } from '../../../../services/receipts/getTypedDetails';
import { isPhotoError, type LocalReceipt } from '../../../../services/receipts/localReceipts';
import { ReadingStatus } from '../form/ReadingStatus';
import { ReceiptFieldsCard } from '../form/ReceiptFieldsCard';
import { useDeleteCommand } from '../form/useDeleteCommand';
import { ReceiptPhoto } from '../photo/ReceiptPhoto';
import { usePhotoSource } from '../photo/usePhotoSource';
import { UploadStatus } from './UploadStatus';
import { useDraft } from './useDraft';
import { useDraftForm } from './useDraftForm';
import type { PhotoCapture } from './usePhotoCapture';

function RejectionNotice({ error }: Pick<LocalReceipt, 'error'>): ReactElement {
  const { t } = useTranslation();
  const reason = useErrorMessage()(error);
  const nextStep = t(isPhotoError(error) ? 'receiptForm.photoRejected' : 'receiptForm.saveRejected');
  return <Notice tone="error" title={t('states.notAccepted')} message={`${reason} ${nextStep}`} />;
}

interface ReviewFormProps {
  /** Undefined until there is a photo. */
  receiptId?: string;
  projectId?: string;
  capture: PhotoCapture;
  onChangePhoto: () => void;
}

export function ReviewForm({ receiptId, projectId, capture, onChangePhoto }: ReviewFormProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { receipts, isReadOnly } = useSession();
  const isOnline = useIsOnline();
  const newId = useNewId();
  const id = receiptId ?? newId;
  const draft = useDraft(receiptId);
  const { local, hasUsablePhoto } = draft;
  const receipt = draft.query.data;
  const { form, prefilledValues } = useDraftForm(draft, projectId);
  const source = usePhotoSource(receipt?.imageKey, local?.photoFileName);
  const deleteCommand = useDeleteCommand(form, () => receipts.discardReceipt(id));

  const photoLabels = camera ? 'camera' : 'fileChooser';
  const photoCommand: Command = {
    label: t(`${photoLabels}.${hasUsablePhoto ? 'replacePhoto' : 'addPhoto'}`),
    icon: camera ? 'camera-outline' : 'file-image-plus-outline',
    disabled: isReadOnly,
    isLoading: capture.isPending,
    onPress: onChangePhoto,
  };
  const photoStatus = receipt?.imageKey ? (
    <ReadingStatus form={form} receipt={receipt} />
  ) : (
    <UploadStatus receiptId={receiptId} />
  );

  return (
    <FormScreen
      title={t(receiptId ? 'receiptForm.checkTitle' : 'receipts.add')}
      isNarrow={!hasUsablePhoto}
      menuItems={receiptId ? [deleteCommand] : []}
      form={form}
      submitLabel={t('receiptForm.save')}
      successMessage={t(isOnline ? 'receiptForm.wasSaved' : 'receiptForm.wasQueued')}
      onSubmit={(values) => receipts.saveReceipt(id, getTypedDetails(values, prefilledValues))}
    >
      <ErrorNotice error={capture.error} />
      {local?.error && <RejectionNotice error={local.error} />}
      {!hasUsablePhoto && <Button variant="tonal" {...photoCommand} />}
      <ResponsiveColumns>
        {hasUsablePhoto && <ReceiptPhoto source={source} receipt={receipt} action={photoCommand} />}
        <ReceiptFieldsCard form={form} receipt={receipt} amountStatus={hasUsablePhoto && photoStatus} />
      </ResponsiveColumns>
    </FormScreen>
  );
}
