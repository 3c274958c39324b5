import { expect, test } from 'vitest';
import { defaultRouteAdapters } from './defaultRoutes';
import { rankAddresses } from './lanAddresses';

const adapter = (address, mac = '3c:22:fb:00:00:01') => [{ address, mac, family: 'IPv4', internal: false }];
const WIFI = '10.0.0.23';

const TABLES = {
  linux: `Iface\tDestination\tGateway \tFlags\tRefCnt\tUse\tMetric\tMask\t\tMTU\tWindow\tIRTT
vbox\t0038A8C0\t00000000\t0001\t0\t0\t0\t00FFFFFF\t0\t0\t0
dock\t00000000\t0101A8C0\t0003\t0\t0\t700\t00000000\t0\t0\t0
wifi\t00000000\t0100000A\t0003\t0\t0\t600\t00000000\t0\t0\t0
vpn\t00000000\t00000000\t0003\t0\t0\t50\t00000000\t0\t0\t0`,
  darwin: `Destination        Gateway            Flags        Netif Expire
default            link#22            UCSg           vpn
default            10.0.0.1           UGScIg        wifi
default            192.168.1.1        UGScIg        dock
192.168.56         link#14            UC            vbox      !`,
  win32: `Network Destination        Netmask          Gateway       Interface  Metric\r
          0.0.0.0          0.0.0.0      192.168.1.1     192.168.1.8     50\r
          0.0.0.0          0.0.0.0         10.0.0.1       10.0.0.23     35\r
          0.0.0.0          0.0.0.0         On-link     192.168.99.2      0\r
     192.168.56.0    255.255.255.0         On-link     192.168.56.1    281\r`,
};

test.for(Object.keys(TABLES))('on %s, the default route comes before VirtualBox and a VPN', (platform) => {
  const adapters = {
    vpn: adapter('192.168.99.2', '00:00:00:00:00:00'),
    vbox: adapter('192.168.56.1'),
    dock: adapter('192.168.1.8'),
    wifi: adapter(WIFI),
  };
  const routed = defaultRouteAdapters(platform, () => TABLES[platform]);
  expect(rankAddresses(adapters, routed)).toEqual([WIFI, '192.168.1.8', '192.168.56.1', '192.168.99.2']);
});

test('with no default route, as on a hotspot with no internet, a home address comes first', () => {
  expect(rankAddresses({ docker: adapter('172.17.0.1'), wifi: adapter('192.168.1.8') }, [])[0]).toBe(
    '192.168.1.8',
  );
});
