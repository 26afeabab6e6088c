import {buildTicketPayload} from '@foyer/domain/checkIn';
import type {Ref} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  createThemedStyles,
  QrCode,
  type QrCodeHandle,
} from '../../../components';

const MAX_SIZE = 280;
const WINDOW_WIDTH_RATIO = 0.72;

type Props = {eventId: string; ticketCode: string; ref: Ref<QrCodeHandle>};

export function TicketCode({eventId, ticketCode, ref}: Props) {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  return (
    <View style={styles.frame}>
      <QrCode
        ref={ref}
        value={buildTicketPayload(eventId, ticketCode)}
        size={Math.min(MAX_SIZE, Math.round(width * WINDOW_WIDTH_RATIO))}
        label="Ticket QR code"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({radii}) => ({
  frame: {borderRadius: radii.card, overflow: 'hidden'},
}));
