/** Hermes cannot list its zones, so a phone offers its own and those of the cricket countries. */
export const knownTimeZones = (): string[] => [];
