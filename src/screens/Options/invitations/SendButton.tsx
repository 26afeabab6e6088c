import {formatCount} from '@foyer/domain/model';
import Bell from 'lucide-react-native/icons/bell';
import Send from 'lucide-react-native/icons/send';
import {Button, useConfirm, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';

const ACTIONS = {
  sendInvitations: {
    icon: Send,
    variant: 'primary',
    noun: 'invitation',
    message:
      'Each guest is emailed a link to their own page, where they can confirm or decline and answer your questions.',
  },
  sendReplyReminders: {
    icon: Bell,
    variant: 'secondary',
    noun: 'reminder',
    message:
      'Invited guests who haven’t replied get their link again. You can remind them once a day.',
  },
} as const;

type Props = {
  eventId: string;
  operationName: keyof typeof ACTIONS;
  recipientCount: number;
};

export function SendButton({eventId, operationName, recipientCount}: Props) {
  const confirm = useConfirm();
  const toast = useToast();
  const {run, isPending} = useOperation(operationName);
  const {icon, variant, noun, message} = ACTIONS[operationName];

  async function sendEmails() {
    if (
      await confirm({
        title: `Send ${formatCount(recipientCount, noun)}?`,
        message,
        confirmLabel: `Send ${noun}s`,
      })
    ) {
      await run({eventId}).then(
        ({sentCount}) =>
          toast.showSuccess(`${formatCount(sentCount, noun)} sent.`),
        toast.showError,
      );
    }
  }

  return (
    <Button
      label={`Send ${noun}s (${recipientCount})`}
      icon={icon}
      variant={variant}
      isLoading={isPending}
      onPress={sendEmails}
    />
  );
}
