import {formatCount} from '@foyer/domain/model';
import type {PrintResult} from '@foyer/domain/print';
import {Notice, Stack, Text} from '../../components';

const MAX_LISTED_COUNT = 100;

export function TransliterationList({
  transliterations,
}: Pick<PrintResult, 'transliterations'>) {
  const unlistedCount = transliterations.length - MAX_LISTED_COUNT;
  return (
    <>
      <Notice
        tone="brand"
        title={`Check ${formatCount(transliterations.length, 'spelling')}`}
        message="The print font lacks some characters, so these are printed in Latin letters. To choose a spelling yourself, edit the name and print again."
      />
      {transliterations
        .slice(0, MAX_LISTED_COUNT)
        .map(({original, printed}) => (
          <Stack key={original} gap="none">
            <Text>{original}</Text>
            <Text variant="small" colour="textSecondary">
              Printed as {printed}
            </Text>
          </Stack>
        ))}
      {unlistedCount > 0 && (
        <Text variant="small" colour="textSecondary">
          And {formatCount(unlistedCount, 'other')}
        </Text>
      )}
    </>
  );
}
