import {guestDetailsSchema} from '@foyer/domain/admission';
import type {Event, Guest} from '@foyer/domain/model';
import {getErrorMessage, isRefusal} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import type {z} from 'zod';
import {createRequestId} from '../../../api/requests';
import {useConfirm, useToast} from '../../../components';
import {useDiscardWarning} from '../../../hooks/useDiscardWarning';
import {useOperationCaller} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';

type GuestDetails = z.output<typeof guestDetailsSchema>;

export type EditedGuest = Guest & {note: string | null};

function getInitialDetails(guest: EditedGuest | null): GuestDetails {
  const {
    name = '',
    email = null,
    phone = null,
    categoryId = null,
    note = null,
    partySize = 1,
    companionNames = [],
    answers = {},
  } = guest ?? {};
  return {
    name,
    email,
    phone,
    categoryId,
    note,
    partySize,
    companionNames,
    answers,
  };
}

/** Unchanged fields are omitted, so that a reply sent while the editor was open is kept. */
function pickChangedDetails(
  details: GuestDetails,
  initialDetails: GuestDetails,
): Partial<GuestDetails> {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([key, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(initialDetails[key as keyof GuestDetails]),
    ),
  );
}

export function useGuestForm({id: eventId}: Event, guest: EditedGuest | null) {
  const navigation = useAppNavigation();
  const callOperation = useOperationCaller();
  const confirm = useConfirm();
  const toast = useToast();
  const [requestId] = useState(createRequestId);
  const [initialDetails] = useState(() => getInitialDetails(guest));
  const {
    control,
    handleSubmit,
    setError,
    formState: {errors, isDirty, isSubmitting},
  } = useForm({
    resolver: zodResolver(guestDetailsSchema),
    defaultValues: {
      ...initialDetails,
      email: guest?.email ?? '',
      phone: guest?.phone ?? '',
      note: guest?.note ?? '',
    },
  });
  const allowLeaving = useDiscardWarning(isDirty);

  async function confirmEmailChange(email: string | null): Promise<boolean> {
    if (
      !guest?.email ||
      email === initialDetails.email ||
      (guest.ticketCode === null && guest.userId === null)
    ) {
      return true;
    }
    const nextStep =
      email && guest.ticketCode ? ` A new ticket goes to ${email}.` : '';
    return confirm({
      title: email ? 'Change their email?' : 'Remove their email?',
      message: `The link and any ticket sent to ${guest.email} will stop working.${nextStep}`,
      confirmLabel: email ? 'Change email' : 'Remove email',
    });
  }

  const saveGuest = handleSubmit(async details => {
    if (!(await confirmEmailChange(details.email))) {
      return;
    }
    try {
      if (guest) {
        await callOperation('updateGuest', {
          eventId,
          guestId: guest.id,
          details: pickChangedDetails(details, initialDetails),
        });
      } else {
        await callOperation('addGuest', {eventId, requestId, details});
      }
      toast.showSuccess(`${guest ? 'Saved' : 'Added'} ${details.name}`);
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      const message = getErrorMessage(error);
      if (isRefusal(error, 'duplicate_email')) {
        setError('email', {message}, {shouldFocus: true});
      } else {
        setError('root.server', {
          type: isRefusal(error, 'guest_limit_reached')
            ? 'planLimit'
            : 'refusal',
          message,
        });
      }
    }
  });

  return {control, saveGuest, isSubmitting, serverError: errors.root?.server};
}
