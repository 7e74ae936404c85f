import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { ScrollingBody } from '@/components/layout/ScrollingBody';
import { AppText } from '@/components/ui/AppText';
import { useMessages } from '@/i18n/useMessages';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

const TOPICS = [
  ['aboutOfflineTitle', 'aboutOffline'],
  ['aboutPrivacyTitle', 'aboutPrivacy'],
  ['aboutTranslationTitle', 'aboutTranslation'],
  ['aboutVoicesTitle', 'aboutVoices'],
  ['aboutReadingsTitle', 'aboutReadings'],
  ['aboutCreditsTitle', 'aboutCredits'],
] as const;

export default function AboutScreen() {
  const { t } = useMessages();
  const router = useRouter();
  return (
    <Page tone="inner" title={t('about')} onBack={() => router.back()}>
      <ScrollingBody focusable>
        {TOPICS.map(([title, body]) => (
          <View key={title} style={styles.topic}>
            <AppText role="heading" aria-level={2} variant="strong">
              {t(title)}
            </AppText>
            <AppText color={palette.secondaryText}>{t(body)}</AppText>
          </View>
        ))}
        <AppText variant="detail" color={palette.secondaryText}>
          {t('version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollingBody>
    </Page>
  );
}

const styles = StyleSheet.create({ topic: { gap: space.xs } });
