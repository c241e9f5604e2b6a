import type { ReactElement } from 'react';
import type { QueryState } from '../../hooks/useApiQuery';
import { Screen } from '../layouts/Screen';
import { ScrollContent } from '../layouts/ScrollContent';
import { QueryPlaceholder } from './QueryContent';

/** The placeholder of a detail or edit screen until its entity has loaded. */
export function LoadingScreen({ title, query }: { title: string; query: QueryState<unknown> }): ReactElement {
  return (
    <Screen title={title} isNarrow>
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    </Screen>
  );
}
