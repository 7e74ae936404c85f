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
      onPress={({ nativeEvent }) => {
        // Browsers change screens at once, so a double tap on Save ends here.
        const isSecondTap = 'detail' in nativeEvent && nativeEvent.detail === 2;
        if (!isSecondTap) router.navigate(paths.settings);
      }}
    />
  );
}
