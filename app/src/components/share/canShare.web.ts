/** Browsers offer a share sheet only over https, and not all of them do. */
export const canShare = (): boolean => 'share' in navigator;
