import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { convertProjectToOption, useAllProjects } from '../../hooks/useOptions';
import { EmptyState } from '../states/EmptyState';
import { QueryPlaceholder } from '../states/QueryContent';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';

interface BillableProjectSheetProps {
  /** The projects load while the sheet is closed. */
  isOpen: boolean;
  onSelect: (projectId: string) => void;
  onClose: () => void;
}

export function BillableProjectSheet({ isOpen, onSelect, onClose }: BillableProjectSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useAllProjects();
  if (!isOpen) return null;

  const title = t('billing.chooseProject');
  const options = query.data?.items.filter((project) => !project.isBuiltIn).map(convertProjectToOption);
  if (options?.length)
    return <OptionSheet label={title} options={options} value="" onChange={onSelect} onClose={onClose} />;

  function openProjectForm(): void {
    onClose();
    navigation.navigate('NewProject');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options ? (
        <EmptyState
          icon="format-paint"
          title={t('projects.emptyTitle')}
          message={t('projects.emptyMessage')}
          action={{ label: t('projects.newProject'), onPress: openProjectForm }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Sheet>
  );
}
