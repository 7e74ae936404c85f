import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Slider } from '@/components/ui/Slider';
import { useApp } from '@/hooks/useApp';
import { useWrite } from '@/hooks/useWrite';
import { useMessages } from '@/i18n/useMessages';
import { SPEECH_RATE } from '@/phrasebook/model';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { SettingsLine } from './SettingsLine';

export function SpeechRate() {
  const { t } = useMessages();
  const { speechRate } = useApp();
  const write = useWrite();
  const rate = useStore(speechRate, state => state.rate);
  const { min, max, step, normal } = SPEECH_RATE;
  const rateText = t(rate === normal ? 'normalRate' : 'otherRate', { rate });

  return (
    <>
      <SettingsLine icon={Gauge} title={t('speechRate')} details={[rateText]} />
      <View style={styles.control}>
        <Slider
          label={t('speechRate')}
          min={min}
          max={max}
          step={step}
          value={rate}
          valueText={rateText}
          onChange={next => write(speechRate.setRate(next))}
        />
        <View aria-hidden style={styles.ends}>
          <AppText variant="detail" color={palette.secondaryText}>
            {t('slower')}
          </AppText>
          <AppText
            variant="detail"
            color={palette.secondaryText}
            style={styles.farEnd}
          >
            {t('faster')}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    marginTop: -space.m,
    paddingHorizontal: space.l,
    paddingBottom: space.m,
  },
  ends: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  farEnd: { marginStart: 'auto' },
});
