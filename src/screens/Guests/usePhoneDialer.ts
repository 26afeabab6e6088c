import {useToast} from '../../components';
import {useDevice} from '../../services';

export function usePhoneDialer() {
  const {links} = useDevice();
  const toast = useToast();
  return (phone: string) => {
    // "+44 (0)20" is dialled without its trunk prefix, and an extension is not part of the number.
    const [number = ''] = phone
      .replace(/(\+\d+\s*)\(0\)/, '$1')
      .split(/(?:x|ext\.?)\s*\d+$/i);
    links
      .openUrl(`tel:${number.replace(/[^\d+]/g, '')}`)
      .catch(() =>
        toast.showError(
          `This device can’t make calls. The number is ${phone}.`,
        ),
      );
  };
}
