// A phone's Back goes to the open sheet by itself. Only a browser's needs help.
export function useBackClosesSheets(_hasNavigator: boolean): void {}

export function useClosedByBack(_close: () => void): void {}
