import type {Event} from '@foyer/domain/model';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Tags from 'lucide-react-native/icons/tags';
import {memo, useState} from 'react';
import {IconButton, OptionSheet} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';

type Props = {event: Event; canSelect: boolean; onSelectGuests: () => void};

export const ListMenu = memo(function ListMenuContent({
  event,
  canSelect,
  onSelectGuests,
}: Props) {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    {
      value: 'select',
      label: 'Select guests',
      icon: ListChecks,
      isAvailable: canSelect,
    },
    {
      value: 'Invitations',
      label: 'Invitations and replies',
      icon: Mail,
      isAvailable: true,
    },
    {
      value: 'Waitlist',
      label: 'Waitlist',
      icon: Hourglass,
      isAvailable: event.waitlistEnabled,
    },
    {
      value: 'Answers',
      label: 'Answers',
      icon: ClipboardList,
      isAvailable: event.questions.length > 0,
    },
    {value: 'Categories', label: 'Categories', icon: Tags, isAvailable: true},
    {
      value: 'Export',
      label: 'Export to Excel',
      icon: FileSpreadsheet,
      isAvailable: true,
    },
  ] as const;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More guest actions"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title="Guest list"
        options={options.filter(option => option.isAvailable)}
        onClose={() => setIsOpen(false)}
        onSelect={value =>
          value === 'select'
            ? onSelectGuests()
            : navigation.navigate(value, {eventId: event.id})
        }
      />
    </>
  );
});
