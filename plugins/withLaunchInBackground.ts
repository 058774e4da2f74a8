import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// A development build's launcher chooses the bundle, so only a release can start it unasked. The wait
// lets an ordinary launch connect its scene first, and React Native never makes a second runtime.
const START_WITHOUT_A_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Expo starts JavaScript when a scene connects, and a launch for the background task has none. This
 * starts it without a view. A scene that connects later draws into the same runtime.
 */
const withLaunchInBackground: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START_WITHOUT_A_SCENE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'launch-in-background',
      comment: '//',
    }).contents;
    return mod;
  });

export default withLaunchInBackground;
