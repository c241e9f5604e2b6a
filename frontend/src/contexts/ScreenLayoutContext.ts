import { createContext } from 'react';
import type { ViewStyle } from 'react-native';

/** The style of a screen's scrolling content: its edge padding, maximum width, and room for a FAB or the home bar. */
export const ScreenLayoutContext = createContext<ViewStyle>({});
