/** What was typed, if it is nothing but digits. Anything else is NaN, which validation refuses: "12.5" is never 125. */
export const typedWholeNumber = (text: string) => (/^\d+$/.test(text.trim()) ? Number(text) : NaN);
