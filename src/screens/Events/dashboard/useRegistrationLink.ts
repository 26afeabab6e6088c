import {buildRegistrationUrl} from '@foyer/domain/links';
import type {Event} from '@foyer/domain/model';
import {useToast} from '../../../components';
import {useBackend, useDevice} from '../../../services';

export function useRegistrationLink({slug, title}: Event) {
  const {sharing, clipboard, links} = useDevice();
  const toast = useToast();
  const url = buildRegistrationUrl(useBackend().publicBaseUrl, slug);
  return {
    url,
    shareLink: () =>
      sharing.shareText(`Register for ${title}: ${url}`).catch(toast.showError),
    openLink: () => links.openUrl(url).catch(toast.showError),
    copyLink() {
      clipboard.setText(url);
      toast.showSuccess('Link copied');
    },
  };
}
