import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../../components/basics/AppText';
import { Icon, type IconName } from '../../../../components/basics/Icon';
import { Row } from '../../../../components/layouts/Stack';
import type { ColorName } from '../../../../constants/theme';
import { useColors } from '../../../../hooks/useColors';

interface StatusLineProps {
  text: string;
  /** Defaults to a spinner. */
  icon?: IconName;
  color?: ColorName;
}

export function StatusLine({ text, icon, color = 'mutedText' }: StatusLineProps): ReactElement {
  const { primary } = useColors();
  return (
    <Row gap={8} style={styles.line}>
      {icon ? <Icon name={icon} size={18} color={color} /> : <ActivityIndicator aria-hidden color={primary} />}
      <AppText aria-live="polite" variant="secondary" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 4 },
  text: { flex: 1 },
});
