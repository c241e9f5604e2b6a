import type { ReactElement } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from './Notice';

/** Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
