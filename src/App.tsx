import {useEffect, useMemo, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {UiProvider} from './components';
import {AppNavigation} from './navigation/AppNavigation';
import {AppCrashScreen} from './navigation/CrashScreens';
import {ServicesContext, type Services} from './services';
import {createStore} from './store/createStore';
import {startSync} from './sync/startSync';

export function App({backend, device}: Services) {
  const services = useMemo(() => ({backend, device}), [backend, device]);
  const [store] = useState(createStore);

  useEffect(() => startSync({store, ...services}), [store, services]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <UiProvider>
            <ErrorBoundary FallbackComponent={AppCrashScreen}>
              <AppNavigation />
            </ErrorBoundary>
          </UiProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
