import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Button } from '@finish-tally/frontend/src/components/basics/Button';
import { Column } from '@finish-tally/frontend/src/components/layouts/Stack';
import { ErrorNotice } from '@finish-tally/frontend/src/components/states/ErrorNotice';
import { useServices } from '@finish-tally/frontend/src/contexts/AppContext';
import { useFeedback } from '@finish-tally/frontend/src/contexts/FeedbackContext';
import { useSession } from '@finish-tally/frontend/src/contexts/SessionContext';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

/** Downloads the export at `path`. A refusal stays on screen until `path` changes. */
export function DownloadButton({ path, disabled }: { path: string; disabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { api } = useSession();
  const { showSnackbar } = useFeedback();
  // 0 while the server prepares the file.
  const [progress, setProgress] = useState(0);
  const download = useMutation({
    mutationFn: async (filePath: string) => sharing.shareFile(await api.downloadFile(filePath, undefined, setProgress)),
    onSuccess: () => showSnackbar(t('reports.wasDownloaded')),
    onMutate: () => setProgress(0),
  });

  return (
    <>
      {download.variables === path && <ErrorNotice error={download.error} />}
      <Button
        icon="tray-arrow-down"
        label={t('reports.download')}
        disabled={disabled}
        isLoading={download.isPending}
        onPress={() => download.mutate(path)}
      />
      {download.isPending && (
        <Column gap={4}>
          <View>
            <ProgressBar aria-label={t('reports.download')} indeterminate={progress === 0} progress={progress} />
          </View>
          <AppText aria-live="polite" variant="secondary" align="center">
            {t(progress === 0 ? 'reports.preparing' : 'reports.downloading')}
          </AppText>
        </Column>
      )}
    </>
  );
}
