import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {ButtonRow, EmptyState, useIsCompact} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';

type Props = {eventId: string};

function useAddActions(eventId: string) {
  const navigation = useAppNavigation();
  return {
    addAction: {
      label: 'Add guest',
      icon: Plus,
      onPress: () => navigation.navigate('GuestEditor', {eventId}),
    },
    importAction: {
      label: 'Import CSV',
      icon: FileUp,
      onPress: () => navigation.navigate('CsvImport', {eventId}),
    },
  };
}

/** Memoized, because its screen renders on every search keystroke. */
export const AddGuestButtons = memo(function AddGuestButtonsContent({
  eventId,
}: Props) {
  const {addAction, importAction} = useAddActions(eventId);
  const iconOverride = useIsCompact() && {icon: undefined};
  return (
    <ButtonRow
      buttons={[
        {...importAction, ...iconOverride, variant: 'secondary'},
        {...addAction, ...iconOverride},
      ]}
    />
  );
});

export function FirstGuestPrompt({eventId}: Props) {
  const {addAction, importAction} = useAddActions(eventId);
  return (
    <EmptyState
      illustration="guests"
      title="No guests yet"
      message="Add them by hand, import a list, or share your registration link."
      action={addAction}
      secondaryAction={importAction}
    />
  );
}
