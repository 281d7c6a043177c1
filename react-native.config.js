module.exports = {
  dependencies: {
    // iOS decodes barcodes with AVFoundation, so Google's ML Kit stays out of that build.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
