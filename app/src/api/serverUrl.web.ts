export const isServerFixed = true;
export const serverUrl = (): string => window.location.origin;
