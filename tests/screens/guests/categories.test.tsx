import {screen, waitFor} from '@testing-library/react-native';
import {addGuests, setUpTestBackend} from '../../support';
import {fillFields} from '../../support/interactions';
import {pressLabel, pressText, setUpEvent} from './support';

const backend = setUpTestBackend();

async function openCategories() {
  const {host, event, openScreen} = await setUpEvent(backend);
  await addGuests(host, event, [
    {category: 'Family', partySize: 2},
    {category: 'Family'},
  ]);
  return openScreen('Categories');
}

describe('the categories screen', () => {
  it('counts each category’s guests and people', async () => {
    await openCategories();

    expect(await screen.findByText('2 guests · 3 people')).toBeOnTheScreen();
  });

  it('calls the person in charge in one tap', async () => {
    const app = await openCategories();
    await pressText('Family');
    await fillFields({'Person in charge (optional)': 'Tunde'});
    await fillFields({'Their phone (optional)': '+44 (0)7700 900456'});
    await pressText('Save');

    await pressLabel('Call Tunde');

    await waitFor(() =>
      expect(app.device.openedUrls).toEqual(['tel:+447700900456']),
    );
  });

  it('refuses a name that is taken', async () => {
    await openCategories();
    await screen.findByText('Family');

    await pressText('New category');
    await fillFields({Name: 'FAMILY'});
    await pressText('Create category');

    expect(
      await screen.findByText('You already have a category named “Family”.'),
    ).toBeOnTheScreen();
  });

  it('deletes a category after saying what happens to its guests', async () => {
    await openCategories();
    await pressText('Family');

    await pressText('Delete category');
    await screen.findByText(
      'Its 2 guests will stay on the list without a category.',
    );
    await pressText('Delete');

    expect(await screen.findByText('No categories yet')).toBeOnTheScreen();
  });
});
