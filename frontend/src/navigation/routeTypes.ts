import type { Role } from '@finish-tally/core/schemas/user';
import type { ComponentType } from 'react';
import type { SectionName } from '../constants/sections';

interface Route {
  roles: readonly Role[];
  component: ComponentType;
}

/** A top-level screen, reached from the drawer or the tabs. */
export interface SectionRoute extends Route {
  name: SectionName;
}

/** A screen that opens on top of a section. Its params are strings, since they are also its URL. */
export interface StackRoute<Name extends string = string> extends Route {
  name: Name;
  path: string;
}

/** The screens of one feature. */
export interface FeatureRoutes<Name extends string = string> {
  sections: SectionRoute[];
  stackScreens: StackRoute<Name>[];
}
