export const entryLink = async () => location.href;

export const setEntryPath = (path: string) => history.replaceState(null, '', path);
export const forgetEntryLink = () => setEntryPath('/');
