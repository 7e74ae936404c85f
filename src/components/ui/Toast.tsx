import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/i18n/useMessages';
import { corner, iconSize, RAISED_SHADOW, size, space } from '@/theme/metrics';
import { palette } from '@/theme/palette';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  text: string;
  link?: { label: string; onPress(): void };
  onClose(): void;
}

export function Toast({ text, link, onClose }: ToastProps) {
  const { t } = useMessages();
  const announced = useAnnouncement(text);
  return (
    <View style={styles.toast}>
      <View style={styles.message}>
        <AppText
          {...announced}
          color={palette.onBlue}
          style={link ? styles.textOverLink : styles.textAlone}
        >
          {text}
        </AppText>
        {link && (
          <Tappable
            role="link"
            style={styles.link}
            onPress={() => {
              onClose();
              link.onPress();
            }}
          >
            <AppText
              variant="link"
              color={palette.onBlue}
              style={styles.linkText}
            >
              {link.label}
            </AppText>
          </Tappable>
        )}
      </View>
      <IconButton
        icon={X}
        size={iconSize.card}
        label={t('close')}
        color={palette.onBlue}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: size.dialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.l,
    paddingEnd: space.xs,
    borderRadius: corner.card,
    backgroundColor: palette.text,
    boxShadow: RAISED_SHADOW,
  },
  message: { flex: 1 },
  textAlone: { paddingVertical: space.m },
  textOverLink: { paddingTop: space.m },
  link: { alignSelf: 'flex-start', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
