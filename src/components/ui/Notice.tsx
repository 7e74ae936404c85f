import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { iconSize, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { Icon: Info, color: palette.secondaryText },
  warning: { Icon: TriangleAlert, color: palette.warning },
  error: { Icon: CircleAlert, color: palette.danger },
};

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ text, tone = 'info', style }: NoticeProps) {
  const announced = useAnnouncement(text);
  const { Icon, color } = TONES[tone];
  return (
    <View style={[styles.row, style]}>
      <View>
        <Icon size={iconSize.status} color={color} />
      </View>
      <AppText
        {...announced}
        variant="detail"
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  text: { flex: 1 },
});
