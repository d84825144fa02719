/** mathjs is slow to load on a phone, so nothing imports it until it is needed. */
export function loadParser(): typeof import('./parser') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it at launch
  return require('./parser');
}
