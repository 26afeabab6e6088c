import {formatCount, type Event} from '@foyer/domain/model';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import Link2 from 'lucide-react-native/icons/link-2';
import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Printer from 'lucide-react-native/icons/printer';
import Trash from 'lucide-react-native/icons/trash';
import {OptionSheet, useConfirm, type Option} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {useTicketActions} from '../editing/useTicketActions';
import type {Designer} from '../useDesigner';

export function DesignerMenu({
  designer,
  event,
}: {
  designer: Designer;
  event: Event;
}) {
  const navigation = useAppNavigation();
  const {holdTickets, endHold} = useTicketActions(event.id);
  const confirm = useConfirm();
  const {seating, editQueue, isEditable, openSheet, setOpenSheet} = designer;

  async function discardUnsavedEdits() {
    const isConfirmed = await confirm({
      title: `Discard ${formatCount(editQueue.pendingCount, 'change')}?`,
      message:
        'Otherwise they stay on this phone and are saved when Foyer can be reached.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      editQueue.discardEdits();
    }
  }

  const options: (Option<() => void> & {isShown: boolean})[] = [
    {
      label: 'Add many tables',
      icon: Grid2x2Plus,
      isShown: isEditable,
      value: () => setOpenSheet({type: 'addTables'}),
    },
    {
      label: 'Add a landmark',
      description: 'Stage, entrance or dance floor',
      icon: MapPin,
      isShown: isEditable,
      value: () => setOpenSheet({type: 'addLandmark'}),
    },
    {
      label: 'List of tables',
      icon: List,
      isShown: true,
      value: () => setOpenSheet({type: 'tableList'}),
    },
    {
      label: 'Seating rules',
      description:
        seating.rules.length > 0
          ? formatCount(seating.rules.length, 'rule')
          : 'Keep guests together or apart',
      icon: Link2,
      isShown: true,
      value: () => navigation.navigate('SeatingRules', {eventId: event.id}),
    },
    {
      label: 'Print',
      description: 'Floor plan, lists and place cards',
      icon: Printer,
      isShown: true,
      value: () => setOpenSheet({type: 'print'}),
    },
    {
      label: 'Hold tickets',
      description: 'Plan in private, then send them all at once',
      icon: CirclePause,
      isShown: isEditable && !event.ticketsHeld,
      value: holdTickets,
    },
    // Once a guest is seated, "Send tickets" in the drawer ends the hold.
    {
      label: 'Stop holding tickets',
      icon: CirclePlay,
      isShown:
        isEditable && event.ticketsHeld && seating.seatsByGuestId.size === 0,
      value: endHold,
    },
    {
      label: 'Discard unsaved changes',
      icon: Trash,
      isShown: editQueue.pendingCount > 0,
      value: discardUnsavedEdits,
    },
  ];
  return (
    <OptionSheet
      isVisible={openSheet?.type === 'menu'}
      title="Seating"
      options={options.filter(option => option.isShown)}
      onSelect={runAction => runAction()}
      onClose={() => setOpenSheet(null)}
    />
  );
}
