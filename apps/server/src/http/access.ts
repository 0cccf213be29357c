import { ApiError } from '../platform/errors';
import {
  type Api,
  memberOf,
  unauthenticated,
  type Viewer,
  viewerOf,
} from './api';

export function enforceAccess(
  api: Api,
  findViewer: (token: string) => Promise<Viewer | null>
): void {
  api.decorateRequest('viewer', null);
  api.addHook('onRequest', async (request) => {
    const { access = 'member' } = request.routeOptions.config;
    if (access === 'open') return;

    const { authorization } = request.headers;
    if (authorization) {
      request.viewer = await findViewer(
        authorization.replace(/^bearer +/i, '')
      );
      if (!request.viewer) throw unauthenticated();
    }
    if (access === 'guest') return;
    const viewer = access === 'account' ? viewerOf(request) : memberOf(request);
    if (access === 'moderator' && !viewer.isModerator) {
      throw new ApiError(403, {
        code: 'moderators_only',
        message: 'Only moderators can do this.',
      });
    }
  });
}
