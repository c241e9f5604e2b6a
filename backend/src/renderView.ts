import { Eta } from 'eta';
import { VIEWS_DIRECTORY } from './directories';

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true });

/** Renders `views/<name>.eta`. `<%= %>` escapes HTML. */
export function renderView(name: string, data: object): string {
  return eta.render(name, data);
}
