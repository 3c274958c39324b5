import { Notice } from '@/components/Notice';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Only iOS has `standalone`, and only iOS forgets.
const isInIosBrowser = () =>
  'standalone' in navigator && navigator.standalone === false && navigator.maxTouchPoints > 0;

const useOffer = create(
  persist(() => ({ isDismissed: false }), {
    name: 'homeScreenOffer',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Safari erases a site's storage after seven days without a visit, unless the site is on the Home Screen. */
export function HomeScreenOffer() {
  if (useOffer().isDismissed || !isInIosBrowser()) return null;
  return (
    <Notice
      mood="neutral"
      icon="share-outline"
      message="Safari signs you out after a week away. To stay in all season, tap Share, then Add to Home Screen, and sign in there once."
      action={{ label: 'Got it', onPress: () => useOffer.setState({ isDismissed: true }) }}
    />
  );
}
