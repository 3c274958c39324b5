import { serverAddressSchema } from './serverAddress';

test.each([
  [' Cricket.Example.com ', 'https://cricket.example.com'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['laptop.local:3000/', 'http://laptop.local:3000'],
  ['http://cricket.example.com/join/ABC234', 'http://cricket.example.com'],
  ['', undefined],
  ['my server', undefined],
  ['ftp://cricket.example.com', undefined],
])('%j is read as %s', (typed, address) => {
  expect(serverAddressSchema.safeParse(typed).data).toBe(address);
});
