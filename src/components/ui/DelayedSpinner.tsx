import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useMessages } from '@/i18n/useMessages';
import { palette } from '@/theme/palette';

// Most loads end sooner, and a spinner would only flash.
const SPINNER_DELAY_MS = 300;

export function DelayedSpinner() {
  const { t } = useMessages();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.centre}>
      {isSlow && (
        <ActivityIndicator
          aria-label={t('loading')}
          size="large"
          color={palette.blue}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center' },
});
