export const DEV_SENDER_ADDRESS = 'tickets@foyer.test';

export const DEV_CONFIG = {
  appleAppId: 'TEAM123456.app.foyer',
  androidCertificateFingerprints: [Array(32).fill('AB').join(':')],
};
