import { createContext, use } from 'react';

/** The height that the dock leaves the hero on a phone held sideways. */
export const HeroSpace = createContext(Infinity);

/** What each part needs, with all that matters more. Short of the last, the hero folds to a line. */
export const HEIGHT_NEEDED = { playerLines: 184, purses: 150, card: 120 };

export const useHasSpaceFor = (part: keyof typeof HEIGHT_NEEDED) => use(HeroSpace) >= HEIGHT_NEEDED[part];
