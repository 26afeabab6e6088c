import {LANDMARK_TYPES, type Event} from '@foyer/domain/model';
import {getPlanItems} from '@foyer/domain/seating';
import {OptionSheet} from '../../../components';
import {PrintSheet} from '../../Print/PrintSheet';
import {LANDMARK_PRESETS} from '../editing/newItems';
import type {Designer} from '../useDesigner';
import {AddTablesSheet} from './AddTablesSheet';
import {DesignerMenu} from './DesignerMenu';
import {ItemSheet} from './ItemSheet';
import {LANDMARK_ICONS} from './landmarkIcons';
import {TableListSheet} from './TableListSheet';

const LANDMARK_OPTIONS = LANDMARK_TYPES.map(value => ({
  value,
  label: LANDMARK_PRESETS[value].label,
  description:
    value === 'other'
      ? 'Or anything else: tap it on the plan to rename it'
      : undefined,
  icon: LANDMARK_ICONS[value],
}));

export function DesignerSheets({
  designer,
  event,
}: {
  designer: Designer;
  event: Event;
}) {
  const {openSheet, setOpenSheet, layoutActions, seating, displayedPlan} =
    designer;
  const closeSheet = () => setOpenSheet(null);
  const item =
    openSheet?.type === 'item' &&
    getPlanItems(displayedPlan).find(({id}) => id === openSheet.itemId);
  return (
    <>
      <DesignerMenu designer={designer} event={event} />
      <OptionSheet
        isVisible={openSheet?.type === 'addLandmark'}
        title="Add a landmark"
        options={LANDMARK_OPTIONS}
        onSelect={layoutActions.addLandmark}
        onClose={closeSheet}
      />
      {openSheet?.type === 'addTables' && (
        <AddTablesSheet
          seating={seating}
          onAdd={layoutActions.addTables}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === 'tableList' && (
        <TableListSheet designer={designer} />
      )}
      {openSheet?.type === 'print' && (
        <PrintSheet eventId={event.id} onClose={closeSheet} />
      )}
      {item && <ItemSheet key={item.id} item={item} designer={designer} />}
    </>
  );
}
