import {
  type ConfigPlugin,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
} from 'expo/config-plugins';

const APP_DELEGATE_CLASS = /class AppDelegate: ExpoAppDelegate \{\n/;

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
    if (!APP_DELEGATE_CLASS.test(contents))
      throw new Error('The CarPlay plugin does not know this AppDelegate.swift');
    if (!contents.includes('getRootViewForAutoplay'))
      project.modResults.contents = contents.replace(APP_DELEGATE_CLASS, `$&${ROOT_VIEW_METHOD}`);
    return project;
  });
};

export default withCarPlay;
