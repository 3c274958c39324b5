import { isServerAt } from '@/api/reachability';
import { SECOND } from '@fcl/core/time';
import { AppState, Platform } from 'react-native';

const IOS_TRIES = 3;

const pause = () => new Promise((resolve) => setTimeout(resolve, SECOND));

/** iOS fails requests to the local network while it asks for permission, and the app is inactive meanwhile. */
export async function reachServer(url: string): Promise<boolean> {
  for (let triesLeft = Platform.OS === 'ios' ? IOS_TRIES : 1; !(await isServerAt(url));) {
    if (--triesLeft === 0) return false;
    do await pause();
    while (AppState.currentState === 'inactive');
  }
  return true;
}
