import type {Guest} from '@foyer/domain/model';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, Screen} from '../../../components';
import {useDevice} from '../../../services';
import type {DoorData} from '../doorData';
import {WalkInSheet} from '../WalkInSheet';
import {CameraExplanation} from './CameraExplanation';
import {CameraOverlay} from './CameraOverlay';
import {ConflictsButton} from './ConflictsButton';
import {GuestSearchSheet} from './GuestSearchSheet';
import {RecentScansSheet} from './RecentScansSheet';
import {ScanCard} from './ScanCard';
import {ScannerDock} from './ScannerDock';
import {ScannerHeader} from './ScannerHeader';
import {useCamera} from './useCamera';
import {useScanCard} from './useScanCard';

type OpenSheet = {type: 'search' | 'recent'} | {type: 'walkIn'; name?: string};

export function Scanner({data}: {data: DoorData}) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const {
    camera: {ScannerView},
    keepAwake,
  } = useDevice();
  const camera = useCamera();
  const {card, actions} = useScanCard(data.event.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasCamera = camera.status === 'granted';
  const isScanning = isFocused && camera.isForeground && sheet === null;

  useEffect(
    () => (isFocused ? keepAwake.activate() : undefined),
    [isFocused, keepAwake],
  );

  const closeSheet = () => setSheet(null);
  const checkInGuest = useCallback(
    (guest: Guest) => {
      setSheet(null);
      actions.checkInGuest(guest);
    },
    [actions],
  );

  return (
    <Screen layout="bleed" header={null}>
      {hasCamera && (
        <ScannerView
          isActive={isScanning}
          isTorchOn={isTorchOn && isScanning}
          onCode={actions.scanCode}
          onError={camera.reportError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScannerHeader
        data={data}
        torch={
          hasCamera
            ? {isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn)}
            : null
        }
      />
      <View style={styles.cameraArea}>
        {hasCamera && <CameraOverlay hasHint={card === null} />}
        {camera.status !== 'granted' && camera.status !== 'checking' && (
          <CameraExplanation
            status={camera.status}
            onRequest={camera.requestPermission}
          />
        )}
      </View>
      <ConflictsButton data={data} />
      <ScannerDock onOpenSheet={type => setSheet({type})}>
        {card && <ScanCard data={data} card={card} actions={actions} />}
      </ScannerDock>

      {sheet?.type === 'search' && (
        <GuestSearchSheet
          data={data}
          onSelect={checkInGuest}
          onAddWalkIn={name => setSheet({type: 'walkIn', name})}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'recent' && (
        <RecentScansSheet
          data={data}
          onUndo={actions.undoScans}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'walkIn' && (
        <WalkInSheet
          {...data}
          initialValues={{
            name: sheet.name ?? '',
            email: null,
            phone: null,
            partySize: 1,
          }}
          onSubmit={(walkIn, options) => {
            closeSheet();
            actions.addWalkIn(walkIn, options);
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({sizes}) => ({
  cameraArea: {flex: 1, minHeight: sizes.touchTarget},
}));
