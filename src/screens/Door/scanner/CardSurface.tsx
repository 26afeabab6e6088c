import type {LucideIcon} from 'lucide-react-native';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  createThemedStyles,
  Icon,
  Stack,
  Text,
  useTheme,
} from '../../../components';

type Props = {
  colour: 'accepted' | 'refused' | 'surfaceRaised';
  /** Spoken by a screen reader when it appears or changes. */
  announcement: string;
  children: ReactNode;
};

export function CardSurface({colour, announcement, children}: Props) {
  const {colours} = useTheme();
  const styles = useStyles();
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announcement),
    [announcement],
  );
  return (
    <Stack
      testID={`scan-card-${colour}`}
      gap="sm"
      style={[styles.card, {backgroundColor: colours[colour]}]}>
      {children}
    </Stack>
  );
}

type MessageCardProps = Pick<Props, 'colour'> & {
  icon: LucideIcon;
  title: string;
  detail: string;
  children?: ReactNode;
};

export function MessageCard({
  colour,
  icon,
  title,
  detail,
  children,
}: MessageCardProps) {
  const {sizes} = useTheme();
  return (
    <CardSurface colour={colour} announcement={`${title}. ${detail}`}>
      <Icon icon={icon} colour="onDark" size={sizes.iconLarge} />
      <Text role="heading" variant="title" colour="onDark">
        {title}
      </Text>
      <Text colour="onDark" numberOfLines={4}>
        {detail}
      </Text>
      {children}
    </CardSurface>
  );
}

const useStyles = createThemedStyles(({radii, spacing}) => ({
  card: {padding: spacing.gutter, borderRadius: radii.sheet},
}));
