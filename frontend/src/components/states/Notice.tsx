import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../constants/fonts';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../constants/layout';
import { TONE_COLORS, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from '../basics/AppText';
import { Button, type Command } from '../basics/Button';
import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../layouts/Stack';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  /** A short sentence in bold, before `message`. */
  title?: string;
  message: string;
  actions?: Command[];
}

export function Notice({ tone, icon = TONE_ICONS[tone], title, message, actions = [] }: NoticeProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Row wrap gap={8} style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Row style={styles.content}>
        <Icon name={icon} color={foreground} />
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={foreground}
          style={styles.message}
        >
          {title ? <AppText variant="secondary" color={foreground} style={styles.title}>{`${title} `}</AppText> : null}
          {message}
        </AppText>
      </Row>
      {actions.length > 0 && (
        <Row wrap gap={8} style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="outlined" style={styles.action} {...action} />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: CONTROL_RADIUS },
  // The actions keep their own width beside the message, and fill a line when they wrap under it.
  content: { flexGrow: 1000, flexShrink: 1, flexBasis: 360 },
  actions: { flexGrow: 1, maxWidth: '100%' },
  message: { flex: 1 },
  title: { fontFamily: FONT_FAMILIES.bold },
  action: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});
