import { countGraphemes } from 'unicode-segmenter/grapheme';

import { foldCase, lineSchema } from '../text/user-text';

export const DISPLAY_NAME_LENGTH = { min: 3, max: 20 } as const;

function hasAllowedLength(name: string): boolean {
  // Intl.Segmenter is missing from Hermes.
  const visible = countGraphemes(
    name.replace(/(?!\u200D)\p{Default_Ignorable_Code_Point}/gu, '')
  );
  return (
    visible >= DISPLAY_NAME_LENGTH.min &&
    visible <= DISPLAY_NAME_LENGTH.max &&
    foldCase(name) !== ''
  );
}

export const displayNameSchema = lineSchema(320).refine(
  hasAllowedLength,
  `Use ${DISPLAY_NAME_LENGTH.min} to ${DISPLAY_NAME_LENGTH.max} characters.`
);
