import {canReceiveNotifications} from '@foyer/domain/admission';
import {buildEmailUrl} from '@foyer/domain/checkIn';
import type {Guest} from '@foyer/domain/model';
import type {LucideIcon} from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import {useToast} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {useDevice} from '../../../services';
import {usePhoneDialer} from '../../Guests/usePhoneDialer';

type ContactAction = {
  label: string;
  description?: string;
  icon: LucideIcon;
  onPress: () => void;
};

/** One action per channel that reaches `guest`: message, email, call. */
export function useContactActions(guest: Guest): ContactAction[] {
  const navigation = useAppNavigation();
  const toast = useToast();
  const {links} = useDevice();
  const dialPhone = usePhoneDialer();
  const {id: guestId, eventId, email, phone} = guest;

  const actions: ContactAction[] = [];
  if (canReceiveNotifications(guest)) {
    actions.push({
      label: 'Message',
      icon: MessageCircle,
      onPress: () =>
        navigation.navigate('Thread', {eventId, guestId, role: 'host'}),
    });
  }
  if (email) {
    actions.push({
      label: 'Email',
      description: email,
      icon: Mail,
      onPress: () =>
        links
          .openUrl(buildEmailUrl(email))
          .catch(() =>
            toast.showError(`No email app is set up. The address is ${email}.`),
          ),
    });
  }
  if (phone) {
    actions.push({
      label: 'Call',
      description: phone,
      icon: Phone,
      onPress: () => dialPhone(phone),
    });
  }
  return actions;
}
