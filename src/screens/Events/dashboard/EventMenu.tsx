import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import type {Event} from '@foyer/domain/model';
import {IconButton, OptionSheet} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {DuplicateEventSheet} from './DuplicateEventSheet';

const EDITING_OPTIONS = [
  {value: 'EventOptions', label: 'Event options', icon: SlidersHorizontal},
  {value: 'Announcement', label: 'Send an announcement', icon: Megaphone},
] as const;

/** These remain available after the event has ended. */
const LIFECYCLE_OPTIONS = [
  {value: 'duplicate', label: 'Duplicate event', icon: Copy},
  {value: 'delete', label: 'Delete event', icon: Trash, isDestructive: true},
] as const;

export function EventMenu({
  event,
  isReadOnly,
  onDelete,
}: {
  event: Event;
  isReadOnly: boolean;
  onDelete: () => void;
}) {
  const navigation = useAppNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDuplicating, setIsDuplicating] = useState(false);
  const options = [
    ...(isReadOnly ? [] : EDITING_OPTIONS),
    ...LIFECYCLE_OPTIONS,
  ];

  function selectOption(value: (typeof options)[number]['value']) {
    if (value === 'delete') {
      onDelete();
    } else if (value === 'duplicate') {
      setIsDuplicating(true);
    } else {
      navigation.navigate(value, {eventId: event.id});
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        isVisible={isMenuVisible}
        title={event.title}
        options={options}
        onSelect={selectOption}
        onClose={() => setIsMenuVisible(false)}
      />
      {isDuplicating && (
        <DuplicateEventSheet
          event={event}
          onClose={() => setIsDuplicating(false)}
        />
      )}
    </>
  );
}
