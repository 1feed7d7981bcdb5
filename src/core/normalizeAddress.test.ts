import { normalizeAddress } from './normalizeAddress';

it.each([
  ['lyrics.example.org', 'https://lyrics.example.org'],
  [' https:// lyrics. example.org\u200b\n', 'https://lyrics.example.org'],
  ['HTTPS://Lyrics.Example.ORG/', 'https://lyrics.example.org'],
  ['https:/lyrics.example.org', 'https://lyrics.example.org'],
  ['https//lyrics.example.org', 'https://lyrics.example.org'],
  ['ｌｙｒｉｃｓ．example.org', 'https://lyrics.example.org'],
  ['example.org:8443/Api/v1//', 'https://example.org:8443/Api/v1'],
  ['musicbox:8443', 'https://musicbox:8443'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
  ['  ', ''],
])('converts %j to %j', (address, baseUrl) => {
  expect(normalizeAddress(address, false)).toEqual({ status: 'valid', baseUrl });
});

it.each([
  ['HTTP://lyrics.example.org', 'cleartext'],
  ['ftp://lyrics.example.org', 'unsupported-scheme'],
  ['example.org/search?title=a', 'extra-parts'],
  ['https://name:secret@example.org', 'extra-parts'],
  ['my lyrics', 'malformed'],
  ['https://', 'malformed'],
  ['example..org', 'malformed'],
  ['example,org', 'malformed'],
  ['example.org:70000', 'malformed'],
])('rejects %j as %s', (address, problem) => {
  expect(normalizeAddress(address, false)).toEqual({ status: 'invalid', problem });
});

it('accepts http:// when cleartext is allowed', () => {
  expect(normalizeAddress('http://localhost:8787/', true).baseUrl).toBe('http://localhost:8787');
});
