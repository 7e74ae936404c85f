import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { glyph, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { useAnnouncement } from './useAnnouncement';
import { Wording } from './Wording';

interface NoticeProps {
  text: string;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ text, isError = false, style }: NoticeProps) {
  const announced = useAnnouncement(text);
  const color = isError ? palette.danger : palette.quietInk;
  const Icon = isError ? CircleAlert : Info;
  return (
    <View style={[styles.row, style]}>
      <View>
        <Icon size={glyph.status} color={color} />
      </View>
      <Wording
        {...announced}
        variant="detail"
        color={color}
        style={styles.text}
      >
        {text}
      </Wording>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  text: { flex: 1 },
});
