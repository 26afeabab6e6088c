import {suggestMapping, type ColumnMapping} from '@foyer/domain/csv';
import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import type {ScreenProps} from '../../../navigation/routes';
import type {ImportOutcome} from './importOutcome';
import {MappingStep} from './MappingStep';
import {PickStep, type CsvFile} from './PickStep';
import {PreviewStep} from './PreviewStep';
import {SummaryStep} from './SummaryStep';

type ImportState =
  | {step: 'pick'}
  | {step: 'map' | 'preview'; file: CsvFile; mapping: ColumnMapping}
  | {step: 'summary'; fileName: string; outcome: ImportOutcome};

export function CsvImportScreen({route, navigation}: ScreenProps<'CsvImport'>) {
  const {eventId} = route.params;
  const [state, setState] = useState<ImportState>({step: 'pick'});

  usePreventRemove(state.step === 'map' || state.step === 'preview', () =>
    setState(
      state.step === 'preview' ? {...state, step: 'map'} : {step: 'pick'},
    ),
  );

  switch (state.step) {
    case 'pick':
      return (
        <PickStep
          eventId={eventId}
          onPicked={file =>
            setState({step: 'map', file, mapping: suggestMapping(file.table)})
          }
        />
      );
    case 'map':
      return (
        <MappingStep
          file={state.file}
          mapping={state.mapping}
          onChange={mapping => setState({...state, mapping})}
          onContinue={() => setState({...state, step: 'preview'})}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          eventId={eventId}
          file={state.file}
          mapping={state.mapping}
          onImported={outcome =>
            setState({step: 'summary', fileName: state.file.name, outcome})
          }
        />
      );
    case 'summary':
      return (
        <SummaryStep
          eventId={eventId}
          fileName={state.fileName}
          outcome={state.outcome}
          onDone={() => navigation.popTo('Guests', {eventId})}
        />
      );
  }
}
