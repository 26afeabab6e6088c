import {useEffect, useMemo, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {UiProvider} from './components';
import {AppNavigation} from './navigation/AppNavigation';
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
            <AppNavigation />
          </UiProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
