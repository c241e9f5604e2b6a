import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_RADIUS, SCREEN_PADDING } from '../../constants/layout';
import { Button, type Command } from '../basics/Button';

const FAB_HEIGHT = 56;
/** The space after a screen's content that keeps its last row clear of the FAB. */
export const FAB_CLEARANCE = FAB_HEIGHT + SCREEN_PADDING;

export function Fab({ bottomInset, ...command }: Command & { bottomInset: number }): ReactElement {
  return <Button {...command} style={[styles.fab, { bottom: SCREEN_PADDING + bottomInset }]} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: SCREEN_PADDING,
    minHeight: FAB_HEIGHT,
    borderRadius: CARD_RADIUS,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)',
  },
});
