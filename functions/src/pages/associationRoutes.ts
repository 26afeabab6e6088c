import {Router} from 'express';
import type {Config} from '../services';

const ANDROID_PACKAGE_NAME = 'app.foyer';

/** The files through which iOS and Android let the app open this domain's links. */
export function createAssociationRoutes({
  appleAppId,
  androidCertificateFingerprints,
}: Config): Router {
  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      // Sub-paths are downloads and forms of the web pages, and stay in the browser.
      const components = [
        {'/': '/?/*/*', exclude: true},
        {'/': '/r/*'},
        {'/': '/g/*'},
      ];
      response.json({
        applinks: {details: [{appIDs: [appleAppId], components}]},
      });
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE_NAME,
            sha256_cert_fingerprints: androidCertificateFingerprints,
          },
        },
      ]);
    });
}
