import { useShareDownload } from '../../hooks/useShareDownload';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common';

export function ShareTemplateButton() {
  const { t } = useTranslation();
  const { shareDownload, isDownloading } = useShareDownload();

  return (
    <Button
      variant="text"
      icon="share-outline"
      label={t('csvImport.shareTemplate')}
      isLoading={isDownloading}
      onPress={() =>
        shareDownload('/batches/template', 'portolan-template.csv')
      }
    />
  );
}
