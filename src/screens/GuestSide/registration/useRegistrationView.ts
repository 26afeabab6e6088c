import type {RegistrationView} from '@foyer/domain/guestView';
import {useEffect, useState} from 'react';
import type {Resource} from '../../../hooks/resource';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useOperationCaller} from '../../../hooks/useOperation';

type Result = {slug: string; resource: Resource<RegistrationView>};

/** Loads once, as soon as the device is online. The result is kept, so the form survives going offline. */
export function useRegistrationView(slug: string): Resource<RegistrationView> {
  const callOperation = useOperationCaller();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<Result | null>(null);
  const resource = result?.slug === slug ? result.resource : null;
  const needsCall = isOnline && resource === null;

  useEffect(() => {
    if (!needsCall) {
      return undefined;
    }
    let isCurrent = true;
    const setResource = (nextResource: Result['resource']) =>
      isCurrent && setResult({slug, resource: nextResource});
    callOperation('getRegistrationView', {slug}).then(
      data => setResource({status: 'ready', data}),
      error =>
        setResource({status: 'error', error, retry: () => setResult(null)}),
    );
    return () => {
      isCurrent = false;
    };
  }, [callOperation, slug, needsCall]);

  return resource ?? {status: isOnline ? 'loading' : 'offline'};
}
