import {eventDetailsSchema, type EventDetails} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import {getLocalTimeZone} from '@foyer/domain/time';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useProfile} from '../../../hooks/useSession';
import {createDefaultDetails} from '../eventDefaults';

export type EventForm = UseFormReturn<EventDetails>;

/** The form starts from `event` as it was at mount, so a remote change does not replace what is being typed. */
export function useEventForm(event: Event | null): EventForm {
  const hostName = useProfile()?.name ?? null;
  const [defaultValues] = useState(
    () =>
      event ?? createDefaultDetails(Date.now(), getLocalTimeZone(), hostName),
  );
  return useForm<EventDetails>({
    resolver: zodResolver(eventDetailsSchema),
    defaultValues,
  });
}
