import {buildGuestPageUrl} from '@foyer/domain/links';
import {RefusalError} from '@foyer/domain/refusals';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ResourceView, Screen} from '../../../components';
import type {Resource} from '../../../hooks/resource';
import {useBackend, useDevice} from '../../../services';

/** The guest's own web page. Opened in a browser, its URL would lead back to the app. */
export function GuestWebPage({accessToken}: {accessToken: string}) {
  const {views} = useDevice();
  const {publicBaseUrl} = useBackend();
  const [hasFailed, setHasFailed] = useState(false);
  const page: Resource<string> = hasFailed
    ? {
        status: 'error',
        error: new RefusalError('unavailable'),
        retry: () => setHasFailed(false),
      }
    : {status: 'ready', data: buildGuestPageUrl(publicBaseUrl, accessToken)};

  return (
    <Screen title="Your event" layout={hasFailed ? 'scroll' : 'bleed'}>
      <ResourceView resource={page}>
        {url => (
          <views.WebView
            url={url}
            onError={() => setHasFailed(true)}
            displaysErrorPages
            style={StyleSheet.absoluteFill}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
