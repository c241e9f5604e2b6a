import type { ReactNode } from 'react';
import type { Command } from '../basics/Button';

export interface HeaderProps {
  title: string;
  /** The figures that the screen leads with, drawn on the header color. */
  hero?: ReactNode;
  /** The screen's main action: a FAB on a phone, a header button on a desktop. */
  action?: Command;
  menuItems?: Command[];
  /** Sits after the title: a badge or, on a desktop, further controls. */
  accessory?: ReactNode;
  /** A section has the menu button; any other screen has a back button. */
  isSection: boolean;
}
