import {formatCount} from '@foyer/domain/model';
import {usePreventRemove} from '@react-navigation/native';
import {useConfirm} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';

/** The edit queue lives as long as the screen, so leaving would drop what it has not sent. */
export function useUnsavedEditsGuard(pendingCount: number): void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  usePreventRemove(pendingCount > 0, async ({data}) => {
    const isConfirmed = await confirm({
      title: 'Leave without saving?',
      message: `${formatCount(pendingCount, 'change hasn’t', 'changes haven’t')} been saved yet. Stay here and saving continues by itself.`,
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
