import { networkInterfaces } from 'node:os';
import { LRUCache } from 'lru-cache';
import { defaultRouteAdapters } from './defaultRoutes';
import type { Settings } from './settings';

export const ALL_ADDRESSES = '0.0.0.0';
/** A VPN's tunnel has no hardware address. It may well hold the default route, but no phone on the Wi-Fi is in it. */
const NO_HARDWARE = '00:00:00:00:00:00';

type Adapters = ReturnType<typeof networkInterfaces>;

export function rankAddresses(adapters: Adapters, routed: string[]): string[] {
  return Object.entries(adapters)
    .flatMap(([name, addresses = []]) => addresses.map((address) => ({ name, ...address })))
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ name, address, mac }) => {
      const route = routed.findIndex((adapter) => adapter === name || adapter === address);
      return {
        address,
        isTunnel: Number(mac === NO_HARDWARE),
        route: route < 0 ? routed.length : route,
        isLikeHome: Number(address.startsWith('192.168.')),
      };
    })
    .sort((a, b) => a.isTunnel - b.isTunnel || a.route - b.route || b.isLikeHome - a.isLikeHome)
    .map(({ address }) => address);
}

// Reading the routes may start a program, so it is done only when the adapters change.
const routesByAdapters = new LRUCache<string, string[]>({ max: 1, memoMethod: () => defaultRouteAdapters() });

/** The origins at which other devices on this computer's networks may reach a port, likeliest first. */
export function lanAddresses(port: number): string[] {
  const adapters = networkInterfaces();
  const routed = routesByAdapters.memo(JSON.stringify(adapters));
  return rankAddresses(adapters, routed).map((address) => `http://${address}:${port}`);
}

/** A host who opens the app at localhost must not send that address to friends. */
export function originForFriends({ publicUrl, host, port }: Settings): string | null {
  return publicUrl ?? (host === ALL_ADDRESSES ? lanAddresses(port)[0] : null) ?? null;
}
