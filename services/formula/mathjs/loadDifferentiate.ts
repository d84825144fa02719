/** Loaded on first use, as the parser is, to keep mathjs out of the launch. */
export function loadDifferentiate(): typeof import('./differentiate') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it at launch
  return require('./differentiate');
}
