/** The phone app is on the Home Screen already. */
export function HomeScreenOffer() {
  return null;
}
