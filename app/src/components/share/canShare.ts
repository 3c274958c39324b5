export const canShare = (): boolean => true;
