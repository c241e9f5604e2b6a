import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../../../components/states/LoadingScreen';
import { useServices } from '../../../../contexts/AppContext';
import { useSession } from '../../../../contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '../../../../hooks/useAppNavigation';
import { FullScreenModal } from '../photo/FullScreenModal';
import { ReceiptCamera } from './ReceiptCamera';
import { ReviewForm } from './ReviewForm';
import { useDraft } from './useDraft';
import { usePhotoCapture } from './usePhotoCapture';

/** The camera comes first for a new receipt. For a retake it opens over the form, which keeps what was typed. */
function CaptureFlow({ unfinishedId, projectId }: { unfinishedId?: string; projectId?: string }): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const [receiptId, setReceiptId] = useState(unfinishedId);
  const [step, setStep] = useState<'camera' | 'review' | 'retake'>(unfinishedId || isReadOnly ? 'review' : 'camera');
  const showReview = (): void => setStep('review');
  const capture = usePhotoCapture(receiptId, (capturedId) => {
    setReceiptId(capturedId);
    showReview();
  });

  if (camera && step === 'camera') {
    return <ReceiptCamera camera={camera} capture={capture} onSkip={showReview} onClose={() => navigation.goBack()} />;
  }
  return (
    <>
      <ReviewForm
        receiptId={receiptId}
        projectId={projectId}
        capture={capture}
        onChangePhoto={camera ? () => setStep('retake') : capture.pickPhoto}
      />
      {camera && step === 'retake' && (
        <FullScreenModal label={t('camera.takePhoto')} onClose={showReview}>
          <ReceiptCamera camera={camera} capture={capture} onClose={showReview} />
        </FullScreenModal>
      )}
    </>
  );
}

export function NewReceiptScreen(): ReactElement {
  return <CaptureFlow projectId={useRouteParams<'NewReceipt'>()?.projectId} />;
}

export function FinishReceiptScreen(): ReactElement {
  const { t } = useTranslation();
  const { receiptId } = useRouteParams<'FinishReceipt'>();
  const { local, query } = useDraft(receiptId);
  // A retake removes this receipt from the queue while the flow goes on.
  const [wasQueued] = useState(local !== undefined);
  return wasQueued || query.data ? (
    <CaptureFlow unfinishedId={receiptId} />
  ) : (
    <LoadingScreen title={t('receiptForm.checkTitle')} query={query} />
  );
}
