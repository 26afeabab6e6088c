import {FlashList} from '@shopify/flash-list';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

const renderList = names => (
  <FlashList data={names} renderItem={({item}) => <Text>{item}</Text>} />
);

// Covers patches/@shopify+flash-list.
it('ignores the layout event of a row that a shorter list no longer has', () => {
  render(renderList(['Ana', 'Kofi', 'Grace']));
  let cell = screen.getByText('Grace');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const {onLayout} = cell.props;

  screen.rerender(renderList(['Ana']));

  expect(() =>
    onLayout({nativeEvent: {layout: {width: 390, height: 60}}}),
  ).not.toThrow();
});
