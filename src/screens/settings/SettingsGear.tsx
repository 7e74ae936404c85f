import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { useMessages } from '@/i18n/useMessages';
import { paths } from '@/navigation/paths';
import { palette } from '@/theme/palette';

export function SettingsGear() {
  const { t } = useMessages();
  const router = useRouter();
  return (
    <GlyphButton
      icon={Settings}
      label={t('settings')}
      color={palette.onBlue}
      onPress={() => router.navigate(paths.settings)}
    />
  );
}
