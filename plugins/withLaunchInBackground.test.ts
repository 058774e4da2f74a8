import { prebuildWith } from './test/prebuild';

const project = prebuildWith('withLaunchInBackground', 'ios', {
  alongside: [['expo-build-properties', { ios: { enableSceneSupport: true } }]],
});

const appDelegate = () => project.read('Sample/AppDelegate.swift');

it('starts JavaScript from the launch, once the factory is made', () => {
  expect(appDelegate()).toMatch(
    /reactNativeFactory = factory[^}]+connectedScenes[^]+initializeReactHost[^]+return super\.application\(application, didFinish/,
  );
});

it('leaves the first view to the scene', () => {
  expect(appDelegate()).not.toContain('startReactNative');
});
