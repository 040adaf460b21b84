export interface RegionalFormat {
  /** BCP 47 tag of the app's language in the device's region, such as `en-DE`. */
  localeTag: string;
  decimalSeparator: string;
  groupSeparator: string;
}
