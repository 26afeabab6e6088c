import type {SeatingMode} from '@foyer/domain/model';
import {
  Card,
  Checkbox,
  Divider,
  Section,
  Stack,
  useConfirm,
} from '../../../components';
import type {GuestData} from '../../Guests/useGuestData';
import {describeModeChange} from './describeModeChange';
import {HoldTicketsControls} from './HoldTicketsControls';
import {useEventOption} from './useEventOption';

const MODES = [
  {
    value: 'assigned',
    label: 'Assigned seats',
    description: 'Guests get their ticket when you seat them.',
  },
  {
    value: 'open',
    label: 'Open seating',
    description: 'Guests get their ticket right away and sit anywhere.',
  },
] as const;

export function SeatingSection({
  event,
  roster,
  isDisabled,
}: GuestData & {isDisabled: boolean}) {
  const confirm = useConfirm();
  const [seatingMode, saveSeatingMode] = useEventOption(event, 'seatingMode');

  async function changeMode(mode: SeatingMode, label: string) {
    if (mode === seatingMode) {
      return;
    }
    const message = describeModeChange(mode, roster);
    const confirmLabel = `Switch to ${label.toLowerCase()}`;
    if (
      message === null ||
      (await confirm({
        title: `${confirmLabel}?`,
        message,
        confirmLabel,
        isDestructive: mode === 'assigned',
      }))
    ) {
      saveSeatingMode(mode);
    }
  }

  return (
    <Section title="Seating and tickets">
      <Card>
        <Stack role="radiogroup" aria-label="Seating">
          {MODES.map(({value, label, description}) => (
            <Checkbox
              key={value}
              role="radio"
              label={label}
              description={description}
              value={value === seatingMode}
              isDisabled={isDisabled}
              onChange={() => changeMode(value, label)}
            />
          ))}
        </Stack>
        {seatingMode === 'assigned' && (
          <>
            <Divider />
            <HoldTicketsControls
              event={event}
              roster={roster}
              isDisabled={isDisabled}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
