import { useServices } from '../contexts/AppContext';
import { useSession } from '../contexts/SessionContext';
import { useAction, type Action } from './useAction';

/** Downloads the file at `path`, then opens it in the share sheet (a browser saves it) or prints it. */
export function useFileAction(path: string, handler: 'shareFile' | 'printPdf' = 'shareFile'): Action {
  const { sharing } = useServices();
  const { api } = useSession();
  return useAction(async () => sharing[handler](await api.downloadFile(path)));
}
