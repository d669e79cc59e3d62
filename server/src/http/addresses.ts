import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

export const isLocalAddress = (address: string) =>
  address === '127.0.0.1' ||
  (ipaddr.isValid(address) && LOCAL_RANGES.includes(ipaddr.process(address).range()));

export const isLocalHost = (hostname: string) =>
  /(^|\.)localhost$|\.local$/.test(hostname) || isLocalAddress(hostname.replace(/^\[|\]$/g, ''));

/** What counts as one caller. An IPv6 subscriber holds a whole /64. */
export function networkOf(address: string) {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
