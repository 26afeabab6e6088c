import {useEffect} from 'react';
import {useToast} from '../components';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {seatingRefusalsShown} from '../store/seatingSyncSlice';

/** Says why a seating edit was rolled back, which can happen after the host has left the designer. */
export function useSeatingRefusalToast(): void {
  const toast = useToast();
  const dispatch = useAppDispatch();
  const messages = useAppSelector(state => state.seatingSync.refusalMessages);
  useEffect(() => {
    if (messages.length > 0) {
      toast.showError(`Seating change not saved. ${messages.at(-1)}`);
      dispatch(seatingRefusalsShown());
    }
  }, [messages, toast, dispatch]);
}
