import { createRequiredTextSchema } from '@metwell/core/fieldSchemas';
import { foldText } from '@metwell/core/text/foldText';
import { z } from 'zod';

export const MAX_GROUP_NAME_LENGTH = 100;

/** Each is dark enough for a white icon. `name` is a key in the app's strings. */
export const GROUP_COLORS = [
  { name: 'red', value: '#C81E45' },
  { name: 'amber', value: '#A66A00' },
  { name: 'green', value: '#0B7A69' },
  { name: 'blue', value: '#1F6FB2' },
  { name: 'navy', value: '#32468C' },
  { name: 'purple', value: '#6B3FB8' },
];

export const GROUP_ICONS = [
  { name: 'tag', value: 'tag' },
  { name: 'people', value: 'account-group' },
  { name: 'handshake', value: 'handshake' },
  { name: 'chart', value: 'finance' },
  { name: 'search', value: 'account-search' },
  { name: 'newspaper', value: 'newspaper-variant' },
  { name: 'briefcase', value: 'briefcase' },
  { name: 'truck', value: 'truck' },
  { name: 'school', value: 'school' },
  { name: 'microphone', value: 'microphone' },
  { name: 'rocket', value: 'rocket-launch' },
  { name: 'heart', value: 'heart' },
];

/** The rules of a group, whose name must differ from those of `otherGroups`. */
export function createGroupSchema(otherGroups) {
  const isUnique = (name) => otherGroups.every((group) => foldText(group.name) !== foldText(name));
  return z.object({
    name: createRequiredTextSchema(MAX_GROUP_NAME_LENGTH).refine(isUnique, 'duplicateGroupName'),
    color: z.string(),
    icon: z.string(),
  });
}
