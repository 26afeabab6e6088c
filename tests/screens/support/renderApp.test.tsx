import {screen} from '@testing-library/react-native';
import {
  createHost,
  createPublishedEvent,
  setUpTestBackend,
} from '../../support';
import {renderApp} from '../../support/renderApp';

const backend = setUpTestBackend();

it.each(['offline', 'unresponsive'])(
  'restarts signed in, with the same storage, while the network is %s',
  async networkState => {
    const host = await createHost(backend);
    await createPublishedEvent(host, {title: 'Spring Seminar'});
    const app = await renderApp(backend, {user: host});
    await screen.findByText('Spring Seminar');

    await app.setNetwork(networkState);
    await app.restart();

    expect(await screen.findByText('Spring Seminar')).toBeOnTheScreen();
  },
);
