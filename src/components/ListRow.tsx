import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme';
import {getMaxLineCount} from './getMaxLineCount';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

type Props = {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Static content at the end, such as a `Chip`; replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Buttons at the end. They are outside the row's own press target, so screen readers reach them. */
  actions?: ReactNode;
  onPress?: () => void;
  /** `plain` has no surface, for rows inside a `Card` or a `Sheet`. */
  variant?: 'card' | 'plain';
  isDestructive?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  onPress,
  variant = 'card',
  isDestructive,
  accessibilityLabel,
}: Props) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const lineCountFactor = isLargeText ? 2 : 1;
  const hasChevron = onPress && trailing === undefined && !actions;
  const content = (
    <>
      {icon && !isLargeText && (
        <Icon icon={icon} colour={isDestructive ? 'dangerText' : 'brandText'} />
      )}
      {leading}
      <Stack gap="none" isFlexible>
        <Text
          variant="bodyStrong"
          colour={isDestructive ? 'dangerText' : 'text'}
          numberOfLines={2 * lineCountFactor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="small"
            colour="textSecondary"
            numberOfLines={getMaxLineCount(subtitle, 3 * lineCountFactor)}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} colour="textSecondary" />}
    </>
  );
  const contentStyle = [
    styles.content,
    variant === 'card' && styles.cardContent,
  ];
  return (
    <View style={[styles.row, variant === 'card' && styles.card]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({colours, radii, shadows, sizes, spacing}) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    card: {
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colours.border,
      borderRadius: radii.row,
      backgroundColor: colours.surface,
      boxShadow: shadows.card,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.input,
      paddingVertical: 6,
    },
    cardContent: {minHeight: sizes.header, paddingVertical: spacing.md},
  }),
);
