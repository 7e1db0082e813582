/** The root component's props, which SceneDelegate.swift passes from AppConfiguration.swift. */
export interface LaunchProperties {
  apiBaseUrl: string;
  appVersion: string;
}
