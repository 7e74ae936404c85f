import { useLocalSearchParams, useRouter } from 'expo-router';

import { Page } from '@/components/layout/Page';
import { ScrollingBody } from '@/components/layout/ScrollingBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMessages } from '@/i18n/useMessages';
import { palette } from '@/theme/palette';

import { LanguageSelect } from './LanguageSelect';
import { RestoreButton } from './RestoreButton';
import { useChoosePair } from './useChoosePair';

export default function ChoosePairScreen() {
  const { t } = useMessages();
  const router = useRouter();
  const form = useChoosePair();
  const { firstRun } = useLocalSearchParams();
  return (
    <Page
      tone={firstRun ? 'home' : 'inner'}
      title={t('choosePair')}
      onBack={firstRun ? undefined : () => router.back()}
    >
      <ScrollingBody>
        <AppText color={palette.secondaryText}>{t('choosePairIntro')}</AppText>
        <LanguageSelect
          testID="first-language"
          label={t('firstLanguage')}
          value={form.firstLang}
          onChange={form.setFirstLang}
        />
        <LanguageSelect
          testID="second-language"
          label={t('secondLanguage')}
          value={form.secondLang}
          isInvalid={form.isSameLanguage}
          onChange={form.setSecondLang}
        />
        {form.isSameLanguage && (
          <Notice tone="error" text={t('sameLanguage')} />
        )}
        <Button
          testID="continue"
          label={t('continue')}
          disabled={!form.canContinue}
          onPress={form.openPair}
        />
        {!!firstRun && <RestoreButton />}
      </ScrollingBody>
    </Page>
  );
}
