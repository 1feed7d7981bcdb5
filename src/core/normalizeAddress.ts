export type AddressProblem = 'cleartext' | 'unsupported-scheme' | 'extra-parts' | 'malformed';

type NormalizedAddress =
  { status: 'valid'; baseUrl: string } | { status: 'invalid'; problem: AddressProblem };

const MAX_PORT = 65535;
const SCHEME_PATTERN = /^(?:([a-z][a-z\d+-]*):\/\/|(https?)(?::\/?|\/\/))/i;
const AUTHORITY_PATTERN = /^(\[[\da-f:]+\]|[^:]+)(?::(\d{1,5}))?$/;
const HOST_LABEL_PATTERN = /^(?!-)[\p{L}\p{M}\p{N}_-]{1,63}$/u;

function isValidAuthority(authority: string): boolean {
  const [, host, port] = AUTHORITY_PATTERN.exec(authority) ?? [];
  if (host === undefined) return false;
  if (port !== undefined && (Number(port) < 1 || Number(port) > MAX_PORT)) return false;
  if (/^\[[\da-f:]+\]$/.test(host) || host === 'localhost') return true;
  const labels = host.split('.');
  // A single label without a port is more likely a word than a host on the local network.
  const isQualified = labels.length > 1 || port !== undefined;
  return isQualified && labels.every((label) => HOST_LABEL_PATTERN.test(label));
}

/** Converts a typed `address` to a base URL without a trailing slash; a blank one to ''. */
export function normalizeAddress(address: string, isCleartextAllowed: boolean): NormalizedAddress {
  const compactAddress = address.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
  if (compactAddress === '') return { status: 'valid', baseUrl: '' };

  const schemeMatch = SCHEME_PATTERN.exec(compactAddress);
  const scheme = (schemeMatch?.[1] ?? schemeMatch?.[2] ?? 'https').toLowerCase();
  if (scheme === 'http' && !isCleartextAllowed) return { status: 'invalid', problem: 'cleartext' };
  if (scheme !== 'http' && scheme !== 'https') {
    return { status: 'invalid', problem: 'unsupported-scheme' };
  }

  const location = compactAddress.replace(SCHEME_PATTERN, '');
  const [typedAuthority = '', ...pathSegments] = location.split('/');
  if (/[?#]/.test(location) || typedAuthority.includes('@')) {
    return { status: 'invalid', problem: 'extra-parts' };
  }
  const authority = typedAuthority.toLowerCase();
  if (!isValidAuthority(authority)) return { status: 'invalid', problem: 'malformed' };

  // A path is case-sensitive, so it keeps its capitals.
  const path = pathSegments.filter((segment) => segment !== '');
  return { status: 'valid', baseUrl: `${scheme}://${[authority, ...path].join('/')}` };
}
