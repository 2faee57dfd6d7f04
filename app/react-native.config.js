module.exports = {
  dependencies: {
    // Its only constructor takes a request code, which autolinking would leave out.
    'react-native-screen-brightness': {
      platforms: {
        android: {packageInstance: 'new ScreenBrightnessPackage(7001)'},
      },
    },
  },
};
