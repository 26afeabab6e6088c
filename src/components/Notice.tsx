import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {View} from 'react-native';
import {createThemedStyles, useTheme, type Tone} from '../theme';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  brand: Info,
  info: Info,
  success: CircleCheck,
  danger: CircleAlert,
};

export type Action = {label: string; onPress: () => void};

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  secondaryAction?: Action;
};

/** An inline message. The `danger` tone is announced as an alert. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  secondaryAction,
}: Props) {
  const {tones, sizes} = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const {text, tint} = tones[tone];
  const Glyph = icon ?? TONE_ICONS[tone];
  const actions = [action, secondaryAction].filter(item => item !== undefined);
  return (
    <Row align="flex-start" style={[styles.notice, {backgroundColor: tint}]}>
      {!isLargeText && (
        <View aria-hidden>
          <Glyph color={text} size={sizes.icon} />
        </View>
      )}
      <Stack gap="none" isFlexible>
        {!!title && <Text variant="label">{title}</Text>}
        <Text
          variant="small"
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite">
          {message}
        </Text>
        {actions.length > 0 && (
          <Row canWrap style={styles.actions}>
            {actions.map(({label, onPress}) => (
              <Touchable
                key={label}
                onPress={() => onPress()}
                style={styles.action}>
                <Text variant="label" style={{color: text}}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
}

export function ReadOnlyNotice({
  message = 'This event has ended, so it is read-only.',
}: {
  message?: string;
}) {
  return <Notice tone="neutral" icon={Lock} message={message} />;
}

export function OfflineNotice({
  message = 'You’re offline. This may be out of date.',
}: {
  message?: string;
}) {
  return <Notice tone="neutral" icon={CloudOff} message={message} />;
}

/** `message` names the plan limit that was reached. */
export function UpgradeNotice({message}: {message: string}) {
  return (
    <Notice
      tone="brand"
      icon={Sparkles}
      title="Upgrade needed"
      message={message}
    />
  );
}

const useStyles = createThemedStyles(({radii, sizes, spacing}) => ({
  notice: {padding: spacing.md, borderRadius: radii.button},
  actions: {
    rowGap: 0,
    columnGap: spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
}));
