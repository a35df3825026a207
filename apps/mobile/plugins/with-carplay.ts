import {
  type ConfigPlugin,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

const APP_DELEGATE_CLASS = /class AppDelegate: ExpoAppDelegate \{\n/;
const FACTORY_DELEGATE_CLASS = /class ReactNativeDelegate: ExpoReactNativeFactoryDelegate \{\n/;

// The library asks the app delegate for the car's React root. Expo's factory wants two more arguments than its README shows.
const ROOT_VIEW_METHOD = `  @objc func getRootViewForAutoplay(moduleName: String, initialProperties: [String: Any]?) -> UIView? {
    let factory = reactNativeFactory?.rootViewFactory as? ExpoReactRootViewFactory
    return factory?.superView(
      withModuleName: moduleName,
      initialProperties: initialProperties,
      launchOptions: nil,
      bundleConfiguration: RCTBundleConfiguration.default(),
      devMenuConfiguration: nil
    )
  }

`;

// Expo would put the splash screen over every new root view, and take it off only the latest, once.
const NO_CAR_SPLASH_METHOD = `  override func customize(_ rootView: UIView) {
    if (rootView as? RCTSurfaceHostingProxyRootView)?.moduleName != "AutoPlayRoot" {
      super.customize(rootView)
    }
  }

`;

const scene = (className: string, name: string, delegate: string): Record<string, string>[] => [
  { UISceneClassName: className, UISceneConfigurationName: name, UISceneDelegateClassName: delegate },
];

/** Adds what CarPlay needs. Android Auto needs nothing: the library's own manifest is merged into the app's. */
const withCarPlay: ConfigPlugin = (config) => {
  withEntitlementsPlist(config, (project) => {
    project.modResults['com.apple.developer.carplay-maps'] = true;
    return project;
  });
  withInfoPlist(config, (project) => {
    // The library links Apple's speech recogniser, and the App Store refuses a build that does so without this.
    project.modResults.NSSpeechRecognitionUsageDescription = 'This app does not use speech recognition.';
    project.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        CPTemplateApplicationSceneSessionRoleApplication: scene(
          'CPTemplateApplicationScene',
          'CarPlayHeadUnit',
          'HeadUnitSceneDelegate',
        ),
        UIWindowSceneSessionRoleApplication: scene(
          'UIWindowScene',
          'WindowApplication',
          'WindowApplicationSceneDelegate',
        ),
      },
    };
    return project;
  });
  return withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!APP_DELEGATE_CLASS.test(contents) || !FACTORY_DELEGATE_CLASS.test(contents))
      throw new Error('The CarPlay plugin does not know this AppDelegate.swift');
    if (!contents.includes('getRootViewForAutoplay'))
      project.modResults.contents = contents
        .replace(APP_DELEGATE_CLASS, `$&${ROOT_VIEW_METHOD}`)
        .replace(FACTORY_DELEGATE_CLASS, `$&${NO_CAR_SPLASH_METHOD}`);
    return project;
  });
};

export default withCarPlay;
