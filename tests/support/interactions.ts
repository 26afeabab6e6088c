import {act, fireEvent, screen} from '@testing-library/react-native';

/** Waits for the control with this accessible name, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, {name, disabled: false});
  await act(async () => {
    // Not returned: the handler's promise can wait for a dialog.
    fireEvent.press(control);
  });
}

/** Replaces the text of each input; the keys of `textsByLabel` are the inputs' labels. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
}
