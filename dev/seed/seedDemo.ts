import {createAccount} from '../accounts';
import type {BackendSettings} from '../backendSettings';
import {connectAsAccount} from '../connectAsAccount';
import {seedEndedBirthday, seedSeminar} from './openSeatingEvents';
import {seedWedding} from './wedding';

/**
 * Creates the demo through the operations and writes that the app uses. A
 * second run on the same Auth emulator needs its own `emailSuffix`.
 */
export async function seedDemo(settings: BackendSettings, emailSuffix = '') {
  const host = await createAccount(settings, {
    email: `host${emailSuffix}@example.test`,
    name: 'Maya Okafor',
    role: 'host',
  });
  const guest = await createAccount(settings, {
    email: `guest${emailSuffix}@example.test`,
    name: 'Ana Ribeiro',
    role: 'guest',
  });
  const hostClient = await connectAsAccount(settings, host);
  const context = {settings, host, guest, hostClient};
  try {
    const birthday = await seedEndedBirthday(context);
    const seminar = await seedSeminar(context);
    const wedding = await seedWedding(context);
    return {host, guest, birthday, seminar, wedding};
  } finally {
    await hostClient.close();
  }
}
