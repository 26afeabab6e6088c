import type {LucideIcon} from 'lucide-react-native';
import {useWindowDimensions} from 'react-native';
import {createThemedStyles} from '../theme';
import {Button} from './Button';
import {Illustration, type IllustrationName} from './Illustration';
import type {Action} from './Notice';
import {Stack} from './Stack';
import {Text} from './Text';

const SHORT_WINDOW_HEIGHT = 700;

type EmptyStateAction = Action & {icon?: LucideIcon; isLoading?: boolean};

type Props = {
  /** `null` where there is no room for one. */
  illustration: IllustrationName | null;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
};

/** Fills the remaining height and centres its content. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: Props) {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const isShortWindow = height / fontScale < SHORT_WINDOW_HEIGHT;
  return (
    <Stack gap="gutter" justify="center" style={styles.container}>
      <Stack gap="sm" align="center">
        {illustration && (
          <Illustration name={illustration} width={isShortWindow ? 120 : 180} />
        )}
        <Text role="heading" variant="title" align="center" style={styles.text}>
          {title}
        </Text>
        {!!message && (
          <Text colour="textSecondary" align="center" style={styles.text}>
            {message}
          </Text>
        )}
      </Stack>
      {(action || secondaryAction) && (
        <Stack gap="xs">
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  // Without it, an unbroken word such as an email address widens the text past the screen.
  text: {alignSelf: 'stretch'},
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
}));
