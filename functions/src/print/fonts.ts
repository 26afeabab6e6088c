import {readFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';

/** Inter (SIL Open Font License) covers accented Latin, Vietnamese, Greek and Cyrillic. */
export const FONT_PATHS = {
  regular:
    require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold:
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

/** Every weight has the same character set, so one font answers coverage queries for all. */
export function openRegularFont(): Font {
  return create(readFileSync(FONT_PATHS.regular)) as Font;
}
