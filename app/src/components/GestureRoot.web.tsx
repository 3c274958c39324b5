// Browsers do their own swipe-back, so the web build is spared the library.
export { Fragment as GestureRoot } from 'react';
