import {buildFileName} from '@foyer/domain/files';
import {useRef} from 'react';
import {useToast, type QrCodeHandle} from '../../components';
import {useDevice} from '../../services';

/** `shareTicket` shares the QR code that `qrCodeRef` is attached to, as a PNG file. */
export function useShareTicket(eventTitle: string) {
  const {sharing} = useDevice();
  const toast = useToast();
  const qrCodeRef = useRef<QrCodeHandle>(null);

  async function shareQrCode() {
    const base64 = (await qrCodeRef.current?.exportPng()) ?? '';
    await sharing.shareFile({
      name: buildFileName(`${eventTitle} ticket`, 'png'),
      mimeType: 'image/png',
      content: {base64},
    });
  }

  return {qrCodeRef, shareTicket: () => shareQrCode().catch(toast.showError)};
}
