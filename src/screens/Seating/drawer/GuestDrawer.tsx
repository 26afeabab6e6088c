import {useState, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {createThemedStyles, ReadOnlyNotice} from '../../../components';
import type {Designer} from '../useDesigner';
import {BottomPanel} from './BottomPanel';
import {DrawerFilters} from './DrawerFilters';
import {DrawerHeader} from './DrawerHeader';
import {DrawerList, type DrawerFilter} from './DrawerList';
import {SelectedGuestPanel} from './SelectedGuestPanel';

const NO_FILTER: DrawerFilter = {query: '', categoryId: null};
/** Two rows and the top of a third, which shows that the list scrolls. */
const COLLAPSED_LIST_HEIGHT = 116;
const EMPTY_LIST_HEIGHT = 48;

export function GuestDrawer({
  designer,
  ticketBar,
}: {
  designer: Designer;
  ticketBar: ReactNode;
}) {
  const styles = useStyles();
  const {seating, selectedGuest, isReadOnly} = designer;
  const [isExpanded, setIsExpanded] = useState(false);
  const [filter, setFilter] = useState(NO_FILTER);

  const changeExpanded = useLatestCallback((isNowExpanded: boolean) => {
    setIsExpanded(isNowExpanded);
    setFilter(NO_FILTER);
  });
  const selectGuest = useLatestCallback((guestId: string) => {
    Keyboard.dismiss();
    setFilter({...filter, query: ''});
    designer.selectGuest(guestId);
  });

  if (selectedGuest) {
    return (
      <BottomPanel>
        <SelectedGuestPanel guest={selectedGuest} designer={designer} />
      </BottomPanel>
    );
  }
  const collapsedHeight =
    seating.unseatedGuests.length > 0
      ? COLLAPSED_LIST_HEIGHT
      : EMPTY_LIST_HEIGHT;
  return (
    <BottomPanel style={isExpanded && styles.expanded}>
      <DrawerHeader
        designer={designer}
        isExpanded={isExpanded}
        onExpandedChange={changeExpanded}
      />
      {isExpanded && (
        <DrawerFilters
          categories={seating.categories}
          filter={filter}
          onChange={setFilter}
        />
      )}
      {!isExpanded && (isReadOnly ? <ReadOnlyNotice /> : ticketBar)}
      <View
        style={isExpanded ? styles.expandedList : {height: collapsedHeight}}>
        <DrawerList
          designer={designer}
          filter={filter}
          onSelect={selectGuest}
        />
      </View>
    </BottomPanel>
  );
}

const useStyles = createThemedStyles(() => ({
  expanded: {height: '55%', minHeight: 260},
  expandedList: {flex: 1},
}));
