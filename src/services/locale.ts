export interface LocaleSettings {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  /** The ISO 3166 country code. */
  region: string;
  timeZone: string;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  /** Returns the same object until a setting changes. */
  getSettings(): LocaleSettings;
  subscribe(listener: () => void): () => void;
}
