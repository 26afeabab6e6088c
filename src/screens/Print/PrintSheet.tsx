import {formatCount} from '@foyer/domain/model';
import {
  PRINT_SECTIONS,
  type PaperSize,
  type PrintResult,
  type PrintSection,
} from '@foyer/domain/print';
import {getErrorMessage} from '@foyer/domain/refusals';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {
  Button,
  Checkbox,
  Field,
  Notice,
  SegmentedControl,
  Sheet,
} from '../../components';
import {useOperation} from '../../hooks/useOperation';
import {useDevice} from '../../services';
import {TransliterationList} from './TransliterationList';

const SECTION_TEXT: Record<PrintSection, {label: string; description: string}> =
  {
    floorPlan: {
      label: 'Floor plan',
      description: 'The room, with numbered seats',
    },
    tableLists: {
      label: 'Table lists',
      description: 'Who sits where, with their answers',
    },
    doorList: {
      label: 'Door list',
      description: 'Every guest from A to Z, to tick off',
    },
    placeCards: {
      label: 'Place cards',
      description: 'One for each person, to cut and fold',
    },
  };

const PAPER_OPTIONS = [
  {value: 'A4', label: 'A4'},
  {value: 'LETTER', label: 'US Letter'},
] as const;

type Props = {eventId: string; onClose: () => void};

/** Open while mounted, so that a PDF of an earlier plan is never offered again. */
export function PrintSheet({eventId, onClose}: Props) {
  const {sharing} = useDevice();
  const {run: printSeating, isPending} = useOperation('printSeating');
  const [sections, setSections] = useState<PrintSection[]>([...PRINT_SECTIONS]);
  const [paperSize, setPaperSize] = useState<PaperSize>('A4');
  const [printoutToReview, setPrintoutToReview] = useState<PrintResult | null>(
    null,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function createOrSharePdf() {
    setErrorMessage(null);
    try {
      const printout =
        printoutToReview ??
        (await printSeating({eventId, sections, paperSize}));
      if (printoutToReview === null && printout.transliterations.length > 0) {
        setPrintoutToReview(printout);
        return;
      }
      await sharing.shareFile({
        name: printout.fileName,
        mimeType: 'application/pdf',
        content: {base64: printout.base64},
      });
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function toggleSection(section: PrintSection, isChosen: boolean) {
    setSections(
      isChosen
        ? [...sections, section]
        : sections.filter(name => name !== section),
    );
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={printoutToReview ? 'Share PDF' : 'Create PDF'}
        icon={printoutToReview ? Share : Printer}
        isLoading={isPending}
        isDisabled={sections.length === 0}
        onPress={createOrSharePdf}
      />
    </>
  );

  return printoutToReview ? (
    <Sheet
      isVisible
      title="Your PDF is ready"
      subtitle={formatCount(printoutToReview.pageCount, 'page')}
      footer={footer}
      onClose={onClose}>
      <TransliterationList
        transliterations={printoutToReview.transliterations}
      />
    </Sheet>
  ) : (
    <Sheet
      isVisible
      title="Print"
      subtitle="One PDF to print or to send to the venue"
      footer={footer}
      onClose={onClose}>
      {PRINT_SECTIONS.map(section => (
        <Checkbox
          key={section}
          {...SECTION_TEXT[section]}
          value={sections.includes(section)}
          isDisabled={isPending}
          onChange={isChosen => toggleSection(section, isChosen)}
        />
      ))}
      <Field label="Paper size">
        <SegmentedControl
          options={PAPER_OPTIONS}
          value={paperSize}
          onChange={setPaperSize}
        />
      </Field>
    </Sheet>
  );
}
