import type { Project } from '@finish-tally/core/schemas/project';
import type { Command } from '../../../components/basics/Button';
import type { ListContent } from '../../../components/lists/useListContent';

/** One tab of the project screen. All tabs share one list, so switching between them keeps the scroll position. */
export interface ProjectTab {
  /** The tab's value in the URL. */
  name: string;
  label: string;
  action?: Command;
  content: ListContent;
}

export interface ProjectTabOptions {
  project: Project;
  /** The name of the open tab. The others fetch nothing. */
  activeTab: string;
}
