import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** Returns the IPv4 address, or the IPv6 /64 network, all of which one client can use. */
export function getClientNetwork(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : parsedAddress.toString();
}
