import { useLocales } from 'expo-localization';
import { LocaleProvider } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { I18nManager, Platform, StyleSheet } from 'react-native';

import { DirectionView } from '@/components/layout/DirectionView';
import { interfaceLocaleFor } from '@/i18n/localeChoice';
import { messagesFor } from '@/i18n/messages';
import { MessagesContext } from '@/i18n/useMessages';

/** Follows the device's first language, in words and in direction. */
export function InterfaceLanguage({ children }: { children: ReactNode }) {
  const [{ languageTag }] = useLocales();
  const locale = interfaceLocaleFor(languageTag);
  const messages = useMemo(() => messagesFor(locale), [locale]);
  const { direction } = messages;

  useEffect(() => {
    // Takes effect a launch late, and only on native views; DirectionView does the rest.
    I18nManager.allowRTL(messages.direction === 'rtl');
    if (Platform.OS === 'web') {
      document.documentElement.lang = messages.locale;
      document.documentElement.dir = messages.direction;
    }
  }, [messages]);

  return (
    <MessagesContext value={messages}>
      <LocaleProvider direction={direction}>
        <DirectionView direction={direction} style={styles.fill}>
          {children}
        </DirectionView>
      </LocaleProvider>
    </MessagesContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
