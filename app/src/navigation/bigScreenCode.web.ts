const isBigScreen = () => /^\/screen\/?$/i.test(location.pathname);

// A browser does not load the page again for a link that differs only after the #.
addEventListener('hashchange', () => isBigScreen() && location.reload());

/** Null on any other page. */
export const bigScreenCode = (): string | null => (isBigScreen() ? location.hash.replace(/\W/g, '') : null);
