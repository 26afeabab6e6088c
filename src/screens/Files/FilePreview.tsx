import {getFileType} from '@foyer/domain/files';
import type {EventFile} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {useEffect, useState} from 'react';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {createThemedStyles, ResourceView, useTheme} from '../../components';
import type {Resource} from '../../hooks/resource';
import {useOperationCaller} from '../../hooks/useOperation';
import {useDevice} from '../../services';

export function FilePreview({file}: {file: EventFile}) {
  const {eventId, id: fileId} = file;
  const {views} = useDevice();
  const {colours} = useTheme();
  const styles = useStyles();
  const callOperation = useOperationCaller();
  const [attemptCount, setAttemptCount] = useState(0);
  const [link, setLink] = useState<Resource<string>>({status: 'loading'});
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    setIsLoaded(false);
    setLink({status: 'loading'});
    callOperation('getFileUrl', {eventId, fileId}).then(
      ({url}) => setLink({status: 'ready', data: url}),
      error =>
        setLink({
          status: 'error',
          error,
          retry: () => setAttemptCount(attemptCount + 1),
        }),
    );
  }, [callOperation, eventId, fileId, attemptCount]);

  function handleLoadError() {
    const retry = () => setAttemptCount(attemptCount + 1);
    // The first failure may be an expired link, so it is requested again without asking.
    if (attemptCount === 0) {
      retry();
    } else {
      setLink({
        status: 'error',
        error: new RefusalError('file_unreadable'),
        retry,
      });
    }
  }

  const DocumentView =
    getFileType(file).kind === 'pdf' ? views.PdfView : views.WebView;
  const spinner = (
    <View style={styles.spinner}>
      <ActivityIndicator
        aria-label="Loading the file"
        size="large"
        color={colours.brandText}
      />
    </View>
  );
  if (link.status !== 'ready') {
    return (
      <ScrollView contentContainerStyle={styles.status}>
        <ResourceView resource={link} skeleton={spinner}>
          {() => null}
        </ResourceView>
      </ScrollView>
    );
  }
  return (
    <View style={styles.document}>
      <DocumentView
        url={link.data}
        style={styles.document}
        onLoad={() => setIsLoaded(true)}
        onError={handleLoadError}
      />
      {!isLoaded && spinner}
    </View>
  );
}

const useStyles = createThemedStyles(({colours, spacing}) => ({
  status: {flexGrow: 1, paddingHorizontal: spacing.gutter},
  document: {flex: 1, backgroundColor: colours.surfaceMuted},
  spinner: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
