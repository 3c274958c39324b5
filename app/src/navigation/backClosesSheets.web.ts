import { useEffect, useEffectEvent } from 'react';

/** Forward that reaches nothing in this long was the wrong way: the user had gone forward, not back. */
const RETURN_MS = 1000;

/** React Navigation names each entry of the browser's history. */
const entryId = () => (history.state as { id?: string } | null)?.id;

const openSheets: { entry: string | undefined; close: () => void }[] = [];
/** The page that the app was opened at. Back from it leaves the site unheard, unless it is in the history twice. */
let first: { entry: string | undefined; isDoubled: boolean } | undefined;
let returning: { to: string | undefined; timer: ReturnType<typeof setTimeout> } | undefined;
/** A sheet that Back itself opens, to ask about unsaved changes, is the navigator's to deal with. */
let isBackLastInput = false;

/** The browser has already moved. Undo that before the navigator hears of it, and close the top sheet instead. */
function onHistoryMoved(event: PopStateEvent) {
  const sheet = openSheets.at(-1);
  if (!sheet && !returning) {
    isBackLastInput = true;
    if (first && history.state?.isBeneathItsDouble) first.isDoubled = false;
    return;
  }
  event.stopImmediatePropagation();
  clearTimeout(returning?.timer);
  if (returning && entryId() === returning.to) return void (returning = undefined);
  if (!returning) sheet?.close();
  returning = { to: returning?.to ?? sheet?.entry, timer: setTimeout(stayHere, RETURN_MS) };
  history.forward();
}

function stayHere() {
  returning = undefined;
  dispatchEvent(new PopStateEvent('popstate', { state: history.state }));
}

// Added on load, so as to be heard before the navigator's own listener.
addEventListener('popstate', onHistoryMoved);
for (const input of ['click', 'keydown']) addEventListener(input, () => (isBackLastInput = false), true);

/** Call this above the navigator, so that it runs once the navigator has named the first page. */
export function useBackClosesSheets(hasNavigator: boolean): void {
  useEffect(() => {
    if (hasNavigator) first = { entry: entryId(), isDoubled: false };
  }, [hasNavigator]);
}

export function useClosedByBack(close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (isBackLastInput) return;
    const sheet = { entry: entryId(), close: () => onBack() };
    if (first && first.entry === sheet.entry && !first.isDoubled) {
      first.isDoubled = true;
      history.replaceState({ id: sheet.entry, isBeneathItsDouble: true }, '');
      history.pushState({ id: sheet.entry }, '');
    }
    openSheets.push(sheet);
    return () => void openSheets.splice(openSheets.indexOf(sheet), 1);
  }, []);
}
