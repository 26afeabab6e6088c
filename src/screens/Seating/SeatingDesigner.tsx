import type {Event} from '@foyer/domain/model';
import {getPlanItems} from '@foyer/domain/seating';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {View} from 'react-native';
import {createThemedStyles, IconButton, Notice, Screen} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Roster} from '../../hooks/useRoster';
import {PartyChip} from './drag/PartyChip';
import {GuestDrawer} from './drawer/GuestDrawer';
import {ProposalPanel} from './drawer/ProposalPanel';
import {TicketBar} from './drawer/TicketBar';
import {EmptyPlan} from './EmptyPlan';
import {formatSaveStatus} from './labels';
import {PlanCanvas} from './PlanCanvas';
import {DesignerSheets} from './sheets/DesignerSheets';
import {Toolbar} from './Toolbar';
import {useDesigner} from './useDesigner';

type Props = {event: Event; roster: Roster; initialGuestId: string | null};

export function SeatingDesigner({event, roster, initialGuestId}: Props) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const designer = useDesigner(event, roster, initialGuestId);
  const {
    seating,
    editQueue,
    layoutActions,
    proposalControls,
    controller,
    activeSubject,
    isEditable,
    isReadOnly,
    setOpenSheet,
  } = designer;
  const {proposal} = proposalControls;

  const draggedGuest =
    activeSubject &&
    'guestId' in activeSubject &&
    seating.guestsById.get(activeSubject.guestId);
  const status = isReadOnly
    ? 'Read-only'
    : formatSaveStatus({...editQueue, isOnline});
  const progress = `${seating.seatsByGuestId.size} of ${seating.seatableGuests.length} seated`;
  const hasProgress =
    seating.seatableGuests.length > 0 &&
    (isOnline || editQueue.pendingCount === 0);
  const subtitle = hasProgress ? `${status} · ${progress}` : status;
  const ticketBar = !isReadOnly && (
    <TicketBar
      event={event}
      roster={roster}
      isSaving={editQueue.pendingCount > 0}
      proposedGuestCount={proposalControls.proposedGuestIds.size}
    />
  );

  return (
    <Screen
      layout="bleed"
      title="Seating"
      subtitle={proposal ? 'Preview · not applied yet' : subtitle}
      actions={
        isEditable && (
          <IconButton
            icon={Undo2}
            label="Undo layout change"
            isDisabled={!layoutActions.canUndo}
            onPress={layoutActions.undoChange}
          />
        )
      }>
      <View style={styles.plan}>
        <PlanCanvas
          plan={designer.displayedPlan}
          getSeatAppearances={designer.getSeatAppearances}
          cameraControls={designer.cameraControls}
          controller={controller}
          activeSubject={activeSubject}
          isEditable={isEditable}
          onTap={designer.handlePlanTap}
        />
        {getPlanItems(seating.plan).length === 0 && !activeSubject && (
          <EmptyPlan
            onAddTables={
              isEditable ? () => setOpenSheet({type: 'addTables'}) : undefined
            }
          />
        )}
        {editQueue.hasUnpersistedEdits && (
          <View style={styles.storageWarning}>
            <Notice
              tone="danger"
              message="This phone’s storage is full. Keep Foyer open until your changes are saved."
            />
          </View>
        )}
        <Toolbar
          plan={seating.plan}
          controller={controller}
          hasPalette={isEditable}
          onAddTable={layoutActions.addTable}
          onFit={designer.fitPlan}
          onOpenMenu={() => setOpenSheet({type: 'menu'})}
        />
      </View>
      {proposal ? (
        <ProposalPanel
          proposal={proposal}
          controls={proposalControls}
          seating={seating}
          ticketBar={ticketBar}
        />
      ) : (
        <GuestDrawer designer={designer} ticketBar={ticketBar} />
      )}
      {draggedGuest && (
        <PartyChip
          guest={draggedGuest}
          seating={seating}
          controller={controller}
        />
      )}
      <DesignerSheets designer={designer} event={event} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  plan: {flex: 1},
  // Floats, so that the plan does not shift under a finger.
  storageWarning: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
}));
