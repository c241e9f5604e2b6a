import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../basics/AppText';
import { Avatar } from '../basics/Avatar';
import { Row } from '../layouts/Stack';

/** The first cell of a table whose rows are about people. */
export function PersonCell({ name }: { name: string }): ReactElement {
  return (
    <Row style={styles.cell}>
      <Avatar name={name} />
      <AppText variant="strong" style={styles.name}>
        {name}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { maxWidth: '100%' }, name: { flexShrink: 1 } });
