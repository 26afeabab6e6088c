import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Icon, Text, useIsCompact, useTheme} from '../../../components';
import {CardSurface, type CardColour} from './CardSurface';

type Props = {
  colour: CardColour;
  icon: LucideIcon;
  title: string;
  detail: string;
  children?: ReactNode;
};

export function MessageCard({colour, icon, title, detail, children}: Props) {
  const {sizes} = useTheme();
  const isCompact = useIsCompact();
  return (
    <CardSurface colour={colour} announcement={`${title}. ${detail}`}>
      <Icon icon={icon} colour="onDark" size={sizes.iconLarge} />
      <Text
        role="heading"
        variant={isCompact ? 'subheading' : 'title'}
        colour="onDark">
        {title}
      </Text>
      <Text
        variant={isCompact ? 'small' : 'body'}
        colour="onDark"
        numberOfLines={4}>
        {detail}
      </Text>
      {children}
    </CardSurface>
  );
}
