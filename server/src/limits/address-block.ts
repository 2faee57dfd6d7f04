import ipaddr from 'ipaddr.js';

/** What a limit per address counts: one subscriber holds a whole IPv6 /64. */
export function addressBlockOf(address: string): string {
  if (!ipaddr.isValid(address)) {
    return 'unknown';
  }
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
