import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, Stack, Text, useTheme} from '../../../components';
import type {Tone} from '../../../theme';

type Props = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
};

/** A centred icon, heading and explanation that replace a form or a QR code. */
export function Outcome({icon: Glyph, tone, title, message, children}: Props) {
  const {tones, sizes} = useTheme();
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.container}>
      <View
        aria-hidden
        style={[styles.badge, {backgroundColor: tones[tone].tint}]}>
        <Glyph color={tones[tone].text} size={sizes.iconLarge} />
      </View>
      <Text role="heading" variant="heading" align="center" aria-live="polite">
        {title}
      </Text>
      <Text variant="small" colour="textSecondary" align="center">
        {message}
      </Text>
      {!!children && <Stack align="center">{children}</Stack>}
    </Stack>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  container: {alignSelf: 'stretch', paddingVertical: spacing.sm},
  badge: {alignSelf: 'center', padding: spacing.lg, borderRadius: radii.full},
}));
