import {startHeadlessPhone, type HeadlessPhone} from './startHeadlessPhone';

/** Returns `startHeadlessPhone`, with each phone stopped after its test. */
export function setUpPhones(): typeof startHeadlessPhone {
  const phones: HeadlessPhone[] = [];
  afterEach(async () => {
    jest.restoreAllMocks();
    await Promise.all(phones.splice(0).map(phone => phone.stop()));
  });
  return async (...parameters) => {
    const phone = await startHeadlessPhone(...parameters);
    phones.push(phone);
    return phone;
  };
}
