/** The big screen's link opens in a browser, never in the phone app. */
export const bigScreenCode = (): string | null => null;
