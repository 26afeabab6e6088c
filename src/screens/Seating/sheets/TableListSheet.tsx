import {formatPartyName, type SeatingTable} from '@foyer/domain/model';
import {countFreeSeats, getPlanItems} from '@foyer/domain/seating';
import {FlashList} from '@shopify/flash-list';
import {View} from 'react-native';
import {
  createThemedStyles,
  EmptyState,
  Icon,
  ListRow,
  Sheet,
} from '../../../components';
import {ItemPreview} from '../canvas/ItemPreview';
import {formatFreeSeats, formatTableSummary} from '../labels';
import type {Designer} from '../useDesigner';
import {LANDMARK_ICONS} from './landmarkIcons';

const THUMBNAIL_SIZE = {width: 52, height: 52};

/** Tables with enough free seats come first. */
function sortTablesForParty(
  tables: readonly SeatingTable[],
  partySize: number,
) {
  const canFitParty = (table: SeatingTable) =>
    countFreeSeats(table.seats) >= partySize;
  return [
    ...tables.filter(canFitParty),
    ...tables.filter(table => !canFitParty(table)),
  ];
}

/** The plan as a list, for screen readers and for plans too large to scan. */
export function TableListSheet({
  designer: {displayedPlan, selectedGuest, setOpenSheet, getSeatAppearances},
}: {
  designer: Designer;
}) {
  const styles = useStyles();
  const formatSubtitle = selectedGuest ? formatFreeSeats : formatTableSummary;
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
        data={
          selectedGuest
            ? sortTablesForParty(displayedPlan.tables, selectedGuest.partySize)
            : getPlanItems(displayedPlan)
        }
        keyExtractor={item => item.id}
        ListEmptyComponent={
          <EmptyState illustration="seating" title="No tables yet" />
        }
        renderItem={({item}) => (
          <ListRow
            variant="plain"
            leading={
              <View aria-hidden style={styles.thumbnail}>
                {'seats' in item ? (
                  <ItemPreview
                    item={item}
                    getSeatAppearances={getSeatAppearances}
                    maxSize={THUMBNAIL_SIZE}
                  />
                ) : (
                  <Icon
                    icon={LANDMARK_ICONS[item.type]}
                    colour="textSecondary"
                  />
                )}
              </View>
            }
            title={item.label}
            subtitle={'seats' in item ? formatSubtitle(item) : 'Landmark'}
            onPress={() => setOpenSheet({type: 'item', itemId: item.id})}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colours, radii, spacing}) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE.width + spacing.sm,
    height: THUMBNAIL_SIZE.height + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colours.canvas,
  },
}));
