import { useShareDownload } from '../../hooks/useShareDownload';
import type { StatementResponse } from '../../store/api/generated';

export function useShareStatement() {
  const { shareDownload, isDownloading } = useShareDownload();

  function shareStatement({ id, fileName }: StatementResponse): Promise<void> {
    return shareDownload(`/statements/${id}/file`, fileName);
  }

  return { shareStatement, isDownloading };
}
