export const entryLink = async () => location.href;

export function forgetEntryLink(): void {
  history.replaceState(null, '', '/');
}
