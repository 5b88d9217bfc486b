import { Router } from 'express';

import { getAppConfig } from '../../services/card/appConfig.js';

function buildAppleAssociation({ teamId, bundleId }) {
  const appId = `${teamId}.${bundleId}`;
  // A card's files, such as its vCard and pass, must stay in Safari.
  const components = [{ '/': '/c/*/*', exclude: true }, { '/': '/c/*' }];
  return {
    applinks: { details: [{ appIDs: [appId], components }] },
    appclips: { apps: [`${appId}.clip`] },
  };
}

function buildAndroidAssetLinks({ packageName, certificateFingerprints }) {
  const target = {
    namespace: 'android_app',
    package_name: packageName,
    sha256_cert_fingerprints: certificateFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

/** The files with which iOS and Android verify that card links may open the app. */
export function createAppLinksRouter(dependencies) {
  const createHandler = (platform, buildDocument) => (request, response) => {
    const platformConfig = getAppConfig(dependencies)[platform];
    if (platformConfig) response.json(buildDocument(platformConfig));
    else response.sendStatus(404);
  };
  return Router()
    .get('/.well-known/apple-app-site-association', createHandler('ios', buildAppleAssociation))
    .get('/.well-known/assetlinks.json', createHandler('android', buildAndroidAssetLinks));
}
