import {getHeadcount} from '@foyer/domain/admission';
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
import type {WalkInOptions} from '../../sync/checkInCommands';
import type {DoorData} from './doorData';

type Props = DoorData & {
  initialValues: WalkIn;
  onSubmit: (walkIn: WalkIn, options: WalkInOptions) => void;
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
    (sum, guest) => sum + getHeadcount(guest),
    0,
  );
  const requiredCapacity = headcount + partySize.value;
  const isOverCapacity =
    event.capacity !== null && requiredCapacity > event.capacity;

  const submitWalkIn = handleSubmit(walkIn => {
    const existingGuest = roster.guests.find(
      guest => walkIn.email !== null && guest.email === walkIn.email,
    );
    if (existingGuest) {
      setError('email', {
        message: `${existingGuest.name} is already on the list with this email.`,
      });
    } else if (!isSubmitted.current) {
      isSubmitted.current = true;
      onSubmit(walkIn, {raiseCapacity: isOverCapacity});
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
      footer={
        <Button
          label={
            isOverCapacity ? 'Raise capacity and check in' : 'Add and check in'
          }
          onPress={submitWalkIn}
        />
      }>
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
          message={`There isn’t room, so the capacity goes up from ${event.capacity} to ${requiredCapacity}.`}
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
