import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber controls a whole /64, so rate limits count the prefix. */
export function getNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
