import { LINK_PATH_PREFIXES } from '@convoy/contract';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../runtime/errors';
import type { Settings } from '../runtime/settings';

/** The files by which iOS and Android learn that the operator's app may open this server's links. */
export function serveLinkAssociations(
  http: FastifyInstance,
  { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Settings,
): void {
  http.get('/.well-known/apple-app-site-association', () => {
    if (!APPLE_TEAM_ID) throw notFound('This server has no iOS app: APPLE_TEAM_ID is not set');
    const components = LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
    return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } };
  });

  http.get('/.well-known/assetlinks.json', () => {
    if (!ANDROID_CERT_SHA256)
      throw notFound('This server has no Android app: ANDROID_CERT_SHA256 is not set');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ];
  });
}
