import {fileNameSchema} from '@foyer/domain/files';
import type {EventFile} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {renameFile} from '../../api/files';
import {Button, FormTextField, Sheet} from '../../components';
import {useBackend} from '../../services';

const resolver = zodResolver(z.object({name: fileNameSchema}));

export function RenameFileSheet({
  file,
  onClose,
}: {
  file: EventFile;
  onClose: () => void;
}) {
  const backend = useBackend();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver,
    defaultValues: {name: file.name},
  });

  const submitName = handleSubmit(async ({name}) => {
    try {
      await renameFile(backend, file, name);
      onClose();
    } catch (error) {
      setError('name', {message: getErrorMessage(error)});
    }
  });

  return (
    <Sheet
      isVisible
      title="Rename file"
      onClose={onClose}
      footer={
        <Button
          label="Save"
          isLoading={formState.isSubmitting}
          onPress={submitName}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
      />
    </Sheet>
  );
}
