/** Values that are fixed when the app is built. */
export interface Configuration {
  /** Origin of the Fulmara server, without a trailing slash. */
  serverUrl: string;
}

/** The root component's props, which MainActivity.kt and AppDelegate.swift read from the build. */
export interface BuildSettings extends Configuration {
  usesGoogleMaps: boolean;
}
