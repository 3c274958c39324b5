/** Short facts on one line, leaving out any that do not apply. */
export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');
