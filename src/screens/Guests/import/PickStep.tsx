import {
  CsvFileError,
  MAX_CSV_SIZE_BYTES,
  readCsvTable,
  type CsvTable,
} from '@foyer/domain/csv';
import FileUp from 'lucide-react-native/icons/file-up';
import MailX from 'lucide-react-native/icons/mail-x';
import Table from 'lucide-react-native/icons/table';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useState} from 'react';
import {Button, Card, ListRow, Notice, Screen, Text} from '../../../components';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import {useDevice} from '../../../services';
import {ChangeNotice} from '../ChangeNotice';
import {StepHeading} from './StepHeading';

export type CsvFile = {name: string; table: CsvTable};

export function PickStep({
  eventId,
  onPicked,
}: {
  eventId: string;
  onPicked: (file: CsvFile) => void;
}) {
  const {pickers, files} = useDevice();
  const isReadOnly = useIsEventReadOnly(eventId);
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickFile() {
    setIsReading(true);
    setErrorMessage(null);
    try {
      const file = await pickers.pickCsvFile();
      // Checked before reading, so that a video picked by mistake is never loaded into memory.
      if (file && file.sizeBytes > MAX_CSV_SIZE_BYTES) {
        throw new CsvFileError('too_large');
      }
      if (file) {
        onPicked({
          name: file.name,
          table: readCsvTable(await files.readBytes(file)),
        });
      }
    } catch (error) {
      setErrorMessage(
        error instanceof CsvFileError
          ? error.message
          : 'The file couldn’t be opened. If it’s in cloud storage, download it first.',
      );
    } finally {
      setIsReading(false);
    }
  }

  return (
    <Screen
      title="Import CSV"
      footer={
        <Button
          label={errorMessage ? 'Choose another file' : 'Choose a CSV file'}
          icon={FileUp}
          isLoading={isReading}
          isDisabled={isReadOnly}
          onPress={pickFile}
        />
      }>
      <StepHeading stepNumber={1} title="Bring your guest list" />
      <ChangeNotice eventId={eventId} />
      {errorMessage ? (
        <Notice
          tone="danger"
          title="This file can’t be imported"
          message={errorMessage}
        />
      ) : (
        <Text colour="textSecondary">
          Use a CSV from your spreadsheet, address book, wedding site or ticket
          shop.
        </Text>
      )}
      <Card>
        <ListRow
          variant="plain"
          icon={Table}
          title="A header row, then the guests"
          subtitle="Saved as CSV UTF-8, with up to 2,000 rows and 5 MB."
        />
        <ListRow
          variant="plain"
          icon={UserCheck}
          title="A name, and an email or phone"
          subtitle="Category, party size and reply are optional."
        />
        <ListRow
          variant="plain"
          icon={MailX}
          title="Nobody is emailed"
          subtitle="You check the list first, and invite guests when you’re ready."
        />
      </Card>
    </Screen>
  );
}
