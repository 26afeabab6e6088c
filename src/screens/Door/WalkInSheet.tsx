import {walkInSchema, type WalkIn} from '@foyer/domain/checkIn';
import {MAX_PARTY_SIZE} from '@foyer/domain/model';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useController, useForm} from 'react-hook-form';
import {
  Button,
  FormTextField,
  Notice,
  Sheet,
  Stepper,
  useConfirm,
} from '../../components';
import type {DoorData} from './guestDetails';

type Props = DoorData & {
  initialValues: WalkIn;
  onSubmit: (walkIn: WalkIn) => void;
  onClose: () => void;
};

/** Open while mounted. */
export function WalkInSheet({
  event,
  roster,
  initialValues,
  onSubmit,
  onClose,
}: Props) {
  const confirm = useConfirm();
  const {
    control,
    handleSubmit,
    setError,
    formState: {isDirty},
  } = useForm({
    resolver: zodResolver(walkInSchema),
    defaultValues: initialValues,
  });
  const {field: partySize} = useController({control, name: 'partySize'});
  const isSubmitted = useRef(false);
  const headcount = roster.guests.reduce(
    (sum, guest) =>
      sum + (guest.replyStatus === 'notComing' ? 0 : guest.partySize),
    0,
  );
  const isOverCapacity =
    event.capacity !== null && headcount + partySize.value > event.capacity;

  const submit = handleSubmit(walkIn => {
    const existingGuest = roster.guests.find(
      guest => walkIn.email !== null && guest.email === walkIn.email,
    );
    if (existingGuest) {
      setError('email', {
        message: `${existingGuest.name} is already on the list with this email.`,
      });
    } else if (!isSubmitted.current) {
      isSubmitted.current = true;
      onSubmit(walkIn);
    }
  });

  async function confirmClose() {
    const canClose =
      !isDirty ||
      (await confirm({
        title: 'Discard this walk-in?',
        message: 'They won’t be added or checked in.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title="Add a walk-in"
      subtitle="Works without signal"
      onClose={confirmClose}
      footer={<Button label="Add and check in" onPress={submit} />}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
      />
      <Stepper
        label="Party size"
        description="Including this guest"
        min={1}
        max={MAX_PARTY_SIZE}
        value={partySize.value}
        onChange={partySize.onChange}
      />
      {isOverCapacity && (
        <Notice
          tone="brand"
          message={`This goes over your capacity of ${event.capacity}. They’ll be kept for you to review until you raise it.`}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="off"
      />
    </Sheet>
  );
}
