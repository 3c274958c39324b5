import { useSession } from '@/stores/session';
import { SIGN_IN } from '@fcl/core/protocol/accounts';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';

let link = Linking.getInitialURL();

// No navigator is listening before sign-in, so an invite tapped meanwhile is kept for it.
Linking.addEventListener('url', ({ url }) => {
  if (!useSession.getState().token && !url.includes(SIGN_IN.webReturnPath)) link = Promise.resolve(url);
});

/** The link that the app opens on, once there is a signed-in user with a name. */
export const entryLink = () => link;

export function forgetEntryLink(): void {
  link = Promise.resolve(null);
}

export function setEntryPath(path: string): void {
  link = Promise.resolve(createURL(path));
}
