import { Controller, Get, Inject } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Public } from '../auth/auth.decorators.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiError } from '../http/api-error.ts';

/** The files that let iOS and Android open this server's `/open/` links in the app. */
@Controller('.well-known')
@ApiExcludeController()
export class AssociationController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('apple-app-site-association')
  @Public()
  getAppleAssociation(): object {
    const appId = this.config.IOS_APP_ID;
    if (appId === undefined) {
      throw new ApiError('not_found', 'IOS_APP_ID is not set.');
    }
    return { applinks: { details: [{ appIDs: [appId], components: [{ '/': '/open/*' }] }] } };
  }

  @Get('assetlinks.json')
  @Public()
  getAndroidAssociation(): object[] {
    const fingerprints = this.config.ANDROID_CERTIFICATE_FINGERPRINTS;
    if (fingerprints === undefined) {
      throw new ApiError('not_found', 'ANDROID_CERTIFICATE_FINGERPRINTS is not set.');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: this.config.STORE_APP_ID,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ];
  }
}
