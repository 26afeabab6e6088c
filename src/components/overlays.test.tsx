import {RefusalError} from '@foyer/domain/refusals';
import {render, screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Button} from './Button';
import {useConfirm} from './ConfirmDialog';
import {OptionSheet} from './OptionSheet';
import {OverlayHost} from './OverlayHost';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {TextField} from './TextField';
import {useToast} from './Toast';
import {UiProvider} from './UiProvider';

function NoteEditor() {
  const confirm = useConfirm();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);
  const [note, setNote] = useState('');
  const confirmClose = async () =>
    setIsOpen(!(await confirm({title: 'Finish?', confirmLabel: 'Yes'})));
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Text>Note: {note}</Text>
      <Sheet
        isVisible={isOpen}
        title="Edit note"
        onClose={() => setIsOpen(false)}>
        <TextField label="Note" value={note} onChangeText={setNote} />
        <Button label="Finish" onPress={confirmClose} />
        <Button label="Choose" onPress={() => setIsChoosing(true)} />
        <Button
          label="Fail"
          onPress={() => toast.showError(new RefusalError('event_ended'))}
        />
        <OptionSheet
          isVisible={isChoosing}
          title="Meals"
          options={[{value: 'Vegan', label: 'Vegan'}]}
          onSelect={setNote}
          onClose={() => setIsChoosing(false)}
        />
      </Sheet>
    </>
  );
}

const pressButton = name => userEvent.press(screen.getByRole('button', {name}));

beforeEach(async () => {
  render(
    <GestureHandlerRootView>
      <UiProvider>
        <OverlayHost>
          <NoteEditor />
        </OverlayHost>
      </UiProvider>
    </GestureHandlerRootView>,
  );
  await pressButton('Open');
});

it('hides the screen under a sheet from screen readers', () => {
  expect(screen.getByText('Edit note')).toBeOnTheScreen();
  expect(screen.queryByText('Open')).toBeNull();
});

it('updates an input whose state is outside the sheet', async () => {
  await userEvent.type(screen.getByLabelText('Note'), 'Nuts');
  await pressButton('Close');

  expect(screen.getByText('Note: Nuts')).toBeOnTheScreen();
});

it('returns to the first sheet after a choice in a stacked sheet', async () => {
  await pressButton('Choose');
  await pressButton('Vegan');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Vegan');
});

it('keeps the sheet when a dialog above it is cancelled', async () => {
  await pressButton('Finish');
  expect(screen.queryByText('Edit note')).toBeNull();
  await pressButton('Cancel');

  expect(screen.getByText('Edit note')).toBeOnTheScreen();
});

it('resolves a confirmed dialog with true', async () => {
  await pressButton('Finish');
  await pressButton('Yes');

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

it('shows a refusal as a toast above a sheet', async () => {
  await pressButton('Fail');

  expect(
    screen.getByText('This event has ended and can’t be changed.'),
  ).toBeOnTheScreen();
});
