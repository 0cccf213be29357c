import { describeAward } from '@recycling/core/actions/award';
import { describeRefusal } from '@recycling/core/actions/refusal';
import type { RecyclingAction } from '@recycling/core/actions/schemas';

import { mediaUrl } from '../media/photos';
import type { ActionRow } from './tables';

export function presentAction({
  proofPhotoId,
  createdAt,
  ...action
}: ActionRow): RecyclingAction {
  return {
    ...action,
    proofPhotoUrl: proofPhotoId && mediaUrl(proofPhotoId),
    arithmetic: action.award && describeAward(action.award),
    reason:
      action.refusal && describeRefusal(action.refusal, action.materialCode),
    createdAt: createdAt.toISOString(),
  };
}
