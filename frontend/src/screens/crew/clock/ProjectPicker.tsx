import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/basics/Icon';
import { RowCard } from '../../../components/layouts/Card';
import { Column } from '../../../components/layouts/Stack';
import { ListRow } from '../../../components/lists/ListRow';
import { ProjectSheet } from './ProjectSheet';
import { SuggestionCard } from './SuggestionCard';
import type { ProjectSuggestion } from './useProjectSuggestions';

const VISIBLE_PROJECT_COUNT = 3;

interface ProjectPickerProps {
  suggestions: ProjectSuggestion[];
  selected?: ProjectSuggestion;
  onSelect: (projectId: string) => void;
}

export function ProjectPicker({ suggestions, selected, onSelect }: ProjectPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const topSuggestions = suggestions.slice(0, VISIBLE_PROJECT_COUNT);
  // Selecting a row never reorders the list. A project chosen in the sheet is prepended.
  const visibleSuggestions =
    selected && !topSuggestions.includes(selected) ? [selected, ...topSuggestions] : topSuggestions;

  return (
    <Column gap={8}>
      <Column gap={8} role="radiogroup" aria-label={t('common.project')}>
        {visibleSuggestions.map((suggestion) => (
          <SuggestionCard
            key={suggestion.projectId}
            suggestion={suggestion}
            isSelected={suggestion === selected}
            onPress={() => onSelect(suggestion.projectId)}
          />
        ))}
      </Column>
      {suggestions.length > VISIBLE_PROJECT_COUNT && (
        <RowCard>
          <ListRow
            leading={<Icon name="magnify" size={28} color="primary" />}
            title={t('common.allProjects')}
            onPress={() => setIsSheetOpen(true)}
          />
        </RowCard>
      )}
      {isSheetOpen && (
        <ProjectSheet
          title={t('common.allProjects')}
          suggestions={suggestions}
          selectedProjectId={selected?.projectId}
          onSelect={({ projectId }) => onSelect(projectId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
