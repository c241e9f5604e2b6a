import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layouts/Stack';

/** A list's search bar and filter chips: on one line where they fit. */
export function ListToolbar({ searchBar, children }: { searchBar?: ReactNode; children?: ReactNode }): ReactElement {
  return (
    <Row wrap gap={8} style={styles.toolbar}>
      {searchBar ? <View style={styles.searchBar}>{searchBar}</View> : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline, which already separates the lines.
  toolbar: { rowGap: 0, marginVertical: -4 },
  searchBar: { flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: 480, marginVertical: 4 },
});
