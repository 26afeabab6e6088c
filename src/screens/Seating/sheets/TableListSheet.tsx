import {formatPartyName} from '@foyer/domain/model';
import {getPlanItems} from '@foyer/domain/seating';
import {FlashList} from '@shopify/flash-list';
import {EmptyState, ListRow, Sheet} from '../../../components';
import {formatTableSummary} from '../labels';
import type {Designer} from '../useDesigner';

/** The plan as a list, for screen readers and for plans too large to scan. */
export function TableListSheet({
  designer: {displayedPlan, selectedGuest, setOpenSheet},
}: {
  designer: Designer;
}) {
  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={selectedGuest ? 'Choose a table' : 'Tables and landmarks'}
      subtitle={
        selectedGuest ? `For ${formatPartyName(selectedGuest)}` : undefined
      }
      onClose={() => setOpenSheet(null)}>
      <FlashList
        data={getPlanItems(
          selectedGuest ? {...displayedPlan, landmarks: []} : displayedPlan,
        )}
        keyExtractor={item => item.id}
        ListEmptyComponent={
          <EmptyState illustration="seating" title="No tables yet" />
        }
        renderItem={({item}) => (
          <ListRow
            variant="plain"
            title={item.label}
            subtitle={'seats' in item ? formatTableSummary(item) : 'Landmark'}
            onPress={() => setOpenSheet({type: 'item', itemId: item.id})}
          />
        )}
      />
    </Sheet>
  );
}
