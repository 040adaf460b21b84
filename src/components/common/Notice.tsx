import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii, spacing, type Tone } from '../../styles/theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

type NoticeTone = 'info' | 'success' | 'warning' | 'error';

interface NoticeProps {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  tone?: NoticeTone;
  title?: string;
  icon?: IconName;
  action?: ButtonAction;
}

const DEFAULT_ICONS: Record<NoticeTone, IconName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/** An inline note, or with `title` and `action` a banner. Errors are announced. */
export function Notice({
  message,
  tone = 'info',
  title,
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps) {
  const { colors } = useAppTheme();
  const isError = tone === 'error';
  const iconTone: Tone = tone === 'info' ? 'textSecondary' : tone;
  useAnnouncement(isError && message ? message : undefined);

  if (!message) {
    return null;
  }
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.surface },
        isError && { borderWidth: 1, borderColor: colors.error },
      ]}
    >
      <Icon name={icon} tone={iconTone} />
      <View style={styles.body}>
        <View accessible role={isError ? 'alert' : undefined}>
          {title ? <AppText variant="titleSmall">{title}</AppText> : null}
          <AppText
            variant="bodySmall"
            tone={isError ? 'text' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </AppText>
        </View>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  body: { flex: 1 },
  message: { marginTop: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
