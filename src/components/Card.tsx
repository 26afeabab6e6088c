import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, useTheme, type Tone} from '../theme';
import {Touchable} from './Touchable';

type Props = {
  children: ReactNode;
  /** Fills the card with the tone's tint. */
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** A padded surface that spaces its children. */
export function Card({
  children,
  tone,
  onPress,
  accessibilityLabel,
  style,
}: Props) {
  const {tones} = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    tone && {backgroundColor: tones[tone].tint, borderColor: tones[tone].tint},
    style,
  ];
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createThemedStyles(({colours, radii, shadows, spacing}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
}));
