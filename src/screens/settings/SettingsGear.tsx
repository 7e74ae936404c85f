import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';

import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import { palette } from '@/theme/palette';

export function SettingsGear() {
  const { t } = useMessages();
  const router = useRouter();
  return (
    <IconButton
      icon={Settings}
      label={t('settings')}
      color={palette.onBlue}
      onPress={() => router.navigate(paths.settings)}
    />
  );
}
