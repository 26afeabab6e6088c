module.exports = {
  dependencies: {
    // Its ML Kit pod does not link for the simulator on Apple silicon. iOS scans with AVFoundation.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
