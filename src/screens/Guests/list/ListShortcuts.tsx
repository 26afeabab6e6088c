import {needsInvitation} from '@foyer/domain/admission';
import {formatCount, paths, type Guest} from '@foyer/domain/model';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Mail from 'lucide-react-native/icons/mail';
import {useMemo} from 'react';
import {View} from 'react-native';
import {ButtonRow, createThemedStyles} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import {useDocument} from '../../../hooks/useSubscription';
import {useAppNavigation} from '../../../navigation/routes';

const BUTTON_PROPS = {variant: 'tinted', size: 'small'} as const;

/** Links to invitations and the waitlist while either needs the host's attention. */
export function ListShortcuts({
  eventId,
  guests,
}: {
  eventId: string;
  guests: readonly Guest[];
}) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const waitlistCount =
    getResourceData(useDocument(paths.counters(eventId)))?.waitlistCount ?? 0;
  const uninvitedCount = useMemo(
    () => guests.filter(needsInvitation).length,
    [guests],
  );
  if (uninvitedCount === 0 && waitlistCount === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <ButtonRow
        buttons={[
          uninvitedCount > 0 && {
            ...BUTTON_PROPS,
            label: `Invite ${formatCount(uninvitedCount, 'guest')}`,
            icon: Mail,
            onPress: () => navigation.navigate('Invitations', {eventId}),
          },
          waitlistCount > 0 && {
            ...BUTTON_PROPS,
            label: `Waitlist (${waitlistCount})`,
            icon: Hourglass,
            onPress: () => navigation.navigate('Waitlist', {eventId}),
          },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  row: {marginBottom: spacing.sm},
}));
