import {parseLink} from '@foyer/domain/links';
import {useEffect, useRef} from 'react';
import {useDevice} from '../services';
import {openRoute} from './openRoute';

/** Opens incoming links. Call it once the navigator is ready. */
export function useLinkNavigation(isSignedIn: boolean): void {
  const {links} = useDevice();
  const signedOutAccessToken = useRef<string | null>(null);
  const isSignedInRef = useRef(isSignedIn);

  useEffect(() => {
    function openLink(url: string | null) {
      const link = parseLink(url ?? '');
      if (link?.type === 'registration') {
        openRoute('Registration', {slug: link.slug});
      } else if (link?.type === 'guestPage') {
        signedOutAccessToken.current = isSignedInRef.current
          ? null
          : link.accessToken;
        openRoute('GuestLink', {accessToken: link.accessToken});
      }
    }
    links.getInitialUrl().then(openLink);
    return links.subscribe(openLink);
  }, [links]);

  // Signing in resets the stack, so a guest's link that led to the sign-in opens again.
  useEffect(() => {
    isSignedInRef.current = isSignedIn;
    const accessToken = signedOutAccessToken.current;
    if (isSignedIn && accessToken !== null) {
      signedOutAccessToken.current = null;
      const timer = setTimeout(() => openRoute('GuestLink', {accessToken}));
      return () => clearTimeout(timer);
    }
  }, [isSignedIn]);
}
