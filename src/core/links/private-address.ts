import ipaddr from 'ipaddr.js';

const LOCAL_NAME = /^[^.]*$|\.(localhost|local|localdomain|internal|lan|home|home\.arpa)$/;

/**
 * Whether a host, as `URL.hostname` or a resolver gives it, lies on this device or its own network.
 * Only literal addresses and local names can be judged without resolving the name.
 */
export function isPrivateHost(hostname: string): boolean {
  const host = hostname.toLowerCase().replace(/^\[|\]$|(?<!\.)\.+$/g, '');
  return ipaddr.isValid(host) ? isPrivateAddress(ipaddr.process(host)) : LOCAL_NAME.test(host);
}

function isPrivateAddress(address: ipaddr.IPv4 | ipaddr.IPv6): boolean {
  const range = address.range();
  // On an IPv6-only network every IPv4 site resolves to a NAT64 address that ends in its own.
  if (range === 'rfc6052') {
    return isPrivateAddress(ipaddr.fromByteArray(address.toByteArray().slice(-4)));
  }
  return range !== 'unicast';
}
