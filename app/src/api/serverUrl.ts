import { useSession } from '@/stores/session';

const BUILT_IN_URL = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '');

export const isServerFixed = Boolean(BUILT_IN_URL);
export const serverUrl = (): string => BUILT_IN_URL || useSession.getState().serverAddress;
