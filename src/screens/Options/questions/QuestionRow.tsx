import type {Question} from '@foyer/domain/model';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {IconButton, ListRow, OptionSheet} from '../../../components';

const MENU_OPTIONS = [
  {value: 'edit', label: 'Edit', icon: Pencil},
  {value: 'moveUp', label: 'Move up', icon: ArrowUp},
  {value: 'moveDown', label: 'Move down', icon: ArrowDown},
  {value: 'remove', label: 'Remove', icon: Trash, isDestructive: true},
] as const;

type MenuValue = (typeof MENU_OPTIONS)[number]['value'];

type Props = {
  question: Question;
  /** The menu lists the actions that have a handler. Null for a read-only row. */
  handlers: Record<MenuValue, (() => void) | undefined> | null;
  isSaving: boolean;
};

function describeQuestion({
  type,
  choices,
  scope,
  isRequired,
}: Question): string {
  return [
    type === 'choice' ? `${choices.length} choices` : 'Text',
    scope === 'person' ? 'Each person' : 'Per party',
    isRequired ? 'Required' : 'Optional',
  ].join(' · ');
}

export function QuestionRow({question, handlers, isSaving}: Props) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <ListRow
        title={question.label}
        subtitle={describeQuestion(question)}
        onPress={handlers?.edit}
        actions={
          handlers && (
            <IconButton
              icon={Ellipsis}
              variant="plain"
              label={`Options for ${question.label}`}
              isDisabled={isSaving}
              onPress={() => setIsMenuVisible(true)}
            />
          )
        }
      />
      {handlers && (
        <OptionSheet
          isVisible={isMenuVisible}
          title={question.label}
          options={MENU_OPTIONS.filter(({value}) => handlers[value])}
          onSelect={value => handlers[value]?.()}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}
