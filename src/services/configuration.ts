/** Values that are fixed when the app is built. */
export interface Configuration {
  /** Origin of the Fulmara server, without a trailing slash. */
  serverUrl: string;
}
