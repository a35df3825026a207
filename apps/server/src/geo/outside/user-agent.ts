import manifest from '../../../../../package.json' with { type: 'json' };

/** With the server's address, a service that we trouble can find its operator. */
export function userAgent(publicUrl?: string): string {
  return `${manifest.name}/${manifest.version}${publicUrl ? ` (+${publicUrl})` : ''}`;
}
