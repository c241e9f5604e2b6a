import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import type { ProjectSuggestion } from './useProjectSuggestions';

interface ProjectSheetProps {
  title: string;
  suggestions: ProjectSuggestion[];
  selectedProjectId?: string;
  onSelect: (suggestion: ProjectSuggestion) => void;
  onClose: () => void;
}

export function ProjectSheet({
  title,
  suggestions,
  selectedProjectId,
  onSelect,
  onClose,
}: ProjectSheetProps): ReactElement {
  function selectProject(projectId: string | undefined): void {
    const suggestion = suggestions.find((candidate) => candidate.projectId === projectId);
    if (suggestion) onSelect(suggestion);
  }

  const options = suggestions.map(({ projectId, projectName, description, assignment }) => ({
    value: projectId,
    label: projectName,
    description: compact([assignment?.startLabel, description]).join(' · '),
  }));
  return (
    <OptionSheet label={title} options={options} value={selectedProjectId} onChange={selectProject} onClose={onClose} />
  );
}
