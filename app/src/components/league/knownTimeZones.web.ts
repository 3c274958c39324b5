export const knownTimeZones = (): string[] => Intl.supportedValuesOf('timeZone');
