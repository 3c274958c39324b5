/** The page declares its fonts (scripts/webFonts.ts), and nothing waits for them. */
export const useBundledFonts = (): boolean => true;
