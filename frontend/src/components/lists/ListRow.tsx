import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { Column, Row } from '../layouts/Stack';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string | null;
  /** An Avatar, IconTile or Icon. */
  leading?: ReactNode;
  /** Pills, under the subtitle. */
  pills?: ReactNode;
  /** A figure, at the right or, with large text, under the rest. */
  value?: string;
  valueCaption?: string;
  /** Defaults to a chevron on a pressable row without a value. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  pills,
  value,
  valueCaption,
  trailing,
  onPress,
  ...accessibility
}: ListRowProps): ReactElement {
  const hasChevron = onPress && !value && trailing === undefined;
  const isLargeText = useIsLargeText();
  const valueAlign = isLargeText ? 'left' : 'right';
  const valueColumn = value ? (
    <View style={!isLargeText && styles.value}>
      <AppText variant="strong" align={valueAlign}>
        {value}
      </AppText>
      {valueCaption ? (
        <AppText variant="secondary" align={valueAlign}>
          {valueCaption}
        </AppText>
      ) : null}
    </View>
  ) : null;
  const content = (
    <>
      {leading}
      <Column fill gap={0}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {pills ? (
          <Row wrap gap={4}>
            <View style={styles.emptyLine} />
            {pills}
          </Row>
        ) : null}
        {isLargeText && valueColumn}
      </Column>
      {!isLargeText && valueColumn}
      {hasChevron ? <Icon name="chevron-right" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibility}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  // Adds one gap above the pills, and none when they render nothing.
  emptyLine: { width: '100%' },
  value: { maxWidth: '50%' },
});
