import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirm} from '../components';

/** Returns a function that resolves to whether the user agrees to lose their edits. */
export function useConfirmDiscard() {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/** Asks before the screen is left while `isDirty`. Call the returned function after a save, before navigating. */
export function useDiscardWarning(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
