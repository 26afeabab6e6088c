import {canReceiveNotifications} from '@foyer/domain/admission';
import {buildEmailUrl} from '@foyer/domain/checkIn';
import {formatPartyName, type Guest} from '@foyer/domain/model';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import {memo} from 'react';
import {View} from 'react-native';
import {
  Avatar,
  createThemedStyles,
  IconButton,
  ListRow,
  Row,
  useIsCompact,
  useToast,
} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {useDevice} from '../../../services';
import {usePhoneDialer} from '../../Guests/usePhoneDialer';

type Props = {
  guest: Guest;
  subtitle: string | null;
  colour: string | undefined;
  onPress?: (guest: Guest) => void;
};

export const NotArrivedRow = memo(function NotArrivedRowContent({
  guest,
  subtitle,
  colour,
  onPress,
}: Props) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const toast = useToast();
  const {links} = useDevice();
  const dialPhone = usePhoneDialer();
  const isCompact = useIsCompact();
  const {id: guestId, eventId, name, email, phone} = guest;

  function composeEmail(address: string) {
    links
      .openUrl(buildEmailUrl(address))
      .catch(() =>
        toast.showError(`No email app is set up. The address is ${address}.`),
      );
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={formatPartyName(guest)}
        subtitle={subtitle}
        leading={!isCompact && <Avatar name={name} colour={colour} />}
        onPress={onPress && (() => onPress(guest))}
        actions={
          <Row gap="xs" style={styles.actions}>
            {phone && (
              <IconButton
                icon={Phone}
                label={`Call ${name}`}
                onPress={() => dialPhone(phone)}
              />
            )}
            {email && (
              <IconButton
                icon={Mail}
                label={`Email ${name}`}
                onPress={() => composeEmail(email)}
              />
            )}
            {canReceiveNotifications(guest) && (
              <IconButton
                icon={MessageCircle}
                label={`Message ${name}`}
                onPress={() =>
                  navigation.navigate('Thread', {
                    eventId,
                    guestId,
                    role: 'host',
                  })
                }
              />
            )}
          </Row>
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({spacing}) => ({
  row: {paddingBottom: spacing.sm},
  actions: {marginRight: -spacing.xs},
}));
