import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Icon } from '../../../components/basics/Icon';
import { Pill } from '../../../components/basics/Pill';
import { Touchable } from '../../../components/basics/Touchable';
import { RowCard } from '../../../components/layouts/Card';
import { Column, Row } from '../../../components/layouts/Stack';
import type { ProjectSuggestion } from './useProjectSuggestions';

interface SuggestionCardProps {
  suggestion: ProjectSuggestion;
  isSelected: boolean;
  onPress: () => void;
}

export function SuggestionCard({ suggestion, isSelected, onPress }: SuggestionCardProps): ReactElement {
  const { projectName, description, assignment } = suggestion;
  return (
    <RowCard isHighlighted={isSelected}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
        {isSelected ? <Icon name="check-circle" size={28} color="primary" /> : <Icon name="circle-outline" size={28} />}
        <Column fill gap={8}>
          <Row wrap gap={4}>
            <View style={styles.project}>
              <AppText variant="strong">{projectName}</AppText>
              {description ? <AppText variant="secondary">{description}</AppText> : null}
            </View>
            {assignment && <Pill tone="info" label={assignment.startLabel} />}
          </Row>
          {assignment?.note ? <AppText variant="secondary">{assignment.note}</AppText> : null}
        </Column>
      </Touchable>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, paddingVertical: 12 },
  // The pill wraps below the project where the name would get less than this width.
  project: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
