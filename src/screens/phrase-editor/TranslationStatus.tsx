import Download from 'lucide-react-native/icons/download';

import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/i18n/useMessages';
import type { TranslationNotice } from '@/translation/translationSuggester';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface TranslationStatusProps {
  notice: TranslationNotice;
  onDownload(): void;
}

export function TranslationStatus({
  notice,
  onDownload,
}: TranslationStatusProps) {
  const { t } = useMessages();
  if (notice === 'unsupported' || notice === 'unavailable') {
    const key =
      notice === 'unsupported'
        ? 'translationUnsupported'
        : 'suggestionUnavailable';
    return (
      <ChipRow chip={null}>
        <Notice text={t(key)} />
      </ChipRow>
    );
  }

  const isDownloading = notice === 'downloading';
  return (
    <>
      <ChipRow
        chip={
          <Chip
            text={t(isDownloading ? 'downloading' : 'download')}
            icon={Download}
            disabled={isDownloading}
            onPress={onDownload}
          />
        }
      >
        <Notice text={t('packNeeded')} />
      </ChipRow>
      {(notice === 'downloadFailed' || notice === 'noScreen') && (
        <ChipRow chip={null}>
          <Notice
            isError={notice === 'downloadFailed'}
            text={t(notice === 'noScreen' ? 'downloadInSettings' : notice)}
          />
        </ChipRow>
      )}
    </>
  );
}
