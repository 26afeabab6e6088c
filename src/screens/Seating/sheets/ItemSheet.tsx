import type {Landmark, SeatingTable} from '@foyer/domain/model';
import {
  getSeatedGuestIds,
  labelSchema,
  MAX_LABEL_LENGTH,
} from '@foyer/domain/seating';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  ButtonRow,
  createThemedStyles,
  SegmentedControl,
  Sheet,
  TextField,
  useTheme,
  useToast,
} from '../../../components';
import {ItemPreview} from '../canvas/ItemPreview';
import {formatTableSummary} from '../labels';
import type {Designer} from '../useDesigner';
import {ItemControls} from './ItemControls';
import {SeatList} from './SeatList';

const PREVIEW_HEIGHT = 152;
const TABS = [
  {value: 'guests', label: 'Guests'},
  {value: 'layout', label: 'Edit table'},
] as const;

/** A table's guests and settings, or a landmark's settings. Each change is saved as it is made. */
export function ItemSheet({
  item,
  designer,
}: {
  item: SeatingTable | Landmark;
  designer: Designer;
}) {
  const {sizes, spacing} = useTheme();
  const styles = useStyles();
  const toast = useToast();
  const {width} = useWindowDimensions();
  const {layoutActions, selectedGuest, isEditable, setOpenSheet} = designer;
  const table = 'seats' in item ? item : null;
  const [tab, setTab] = useState(
    table && getSeatedGuestIds(table.seats).length > 0 ? 'guests' : 'layout',
  );
  const [draftLabel, setDraftLabel] = useState<string | null>(null);
  const parsedLabel = labelSchema.safeParse(draftLabel ?? item.label);
  const canEditLayout = isEditable && !selectedGuest;
  const isEditingLayout = canEditLayout && tab === 'layout';

  /** An empty name keeps the old one. Returns false when the new one is refused. */
  function saveLabel(): boolean {
    const isSaved =
      !parsedLabel.success ||
      parsedLabel.data === item.label ||
      layoutActions.updateItem(item.id, {label: parsedLabel.data});
    setDraftLabel(null);
    return isSaved;
  }

  function closeSheet() {
    if (saveLabel()) {
      setOpenSheet(null);
    }
  }

  function duplicateItem() {
    setOpenSheet(null);
    layoutActions.duplicateItem(item);
  }

  function deleteItem() {
    if (layoutActions.deleteItem(item.id)) {
      setOpenSheet(null);
      toast.showSuccess(`Deleted ${item.label}. Undo is at the top.`);
    }
  }

  const footer = isEditingLayout && (
    <ButtonRow
      buttons={[
        {
          label: 'Duplicate',
          icon: Copy,
          variant: 'neutral',
          onPress: duplicateItem,
        },
        {
          label: 'Delete',
          icon: Trash,
          variant: 'dangerText',
          onPress: deleteItem,
        },
      ]}
    />
  );
  const previewWidth =
    Math.min(width, sizes.maxContentWidth) - 2 * (spacing.gutter + spacing.md);
  return (
    <Sheet
      isVisible
      title={item.label}
      subtitle={table ? formatTableSummary(table) : 'Landmark'}
      footer={footer}
      onClose={closeSheet}>
      {table && canEditLayout && (
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      )}
      {table && !isEditingLayout && (
        <SeatList table={table} designer={designer} />
      )}
      {isEditingLayout && (
        <>
          <View aria-hidden style={styles.preview}>
            <ItemPreview
              item={item}
              getSeatAppearances={designer.getSeatAppearances}
              maxSize={{
                width: previewWidth,
                height: PREVIEW_HEIGHT - spacing.md,
              }}
            />
          </View>
          <TextField
            label="Name"
            value={draftLabel ?? item.label}
            error={parsedLabel.error?.issues[0]?.message}
            maxLength={MAX_LABEL_LENGTH}
            returnKeyType="done"
            onChangeText={setDraftLabel}
            onBlur={saveLabel}
          />
          <ItemControls
            item={item}
            onUpdate={fields => layoutActions.updateItem(item.id, fields)}
          />
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colours, radii}) => ({
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colours.canvas,
  },
}));
