import { networkInterfaces } from 'node:os';
import type { Settings } from './settings';

export const ALL_ADDRESSES = '0.0.0.0';

/** The origins at which other devices on this computer's networks may reach a port, likeliest first. */
export function lanAddresses(port: number): string[] {
  return (
    Object.values(networkInterfaces())
      .flatMap((addresses) => addresses ?? [])
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      // Home Wi-Fi is nearly always 192.168.x.x; the rest are more often a VPN or a container bridge.
      .sort((a, b) => Number(b.address.startsWith('192.168.')) - Number(a.address.startsWith('192.168.')))
      .map(({ address }) => `http://${address}:${port}`)
  );
}

/** A host who opens the app at localhost must not send that address to friends. */
export function originForFriends({ publicUrl, host, port }: Settings): string | null {
  return publicUrl ?? (host === ALL_ADDRESSES ? lanAddresses(port)[0] : null) ?? null;
}
