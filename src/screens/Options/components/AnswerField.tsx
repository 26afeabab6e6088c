import type {Question} from '@foyer/domain/model';
import {formatAnswer, MAX_ANSWER_LENGTH} from '@foyer/domain/questions';
import Check from 'lucide-react-native/icons/check';
import {
  createThemedStyles,
  Field,
  FilterChip,
  Row,
  TextField,
} from '../../../components';

type Props = {
  question: Question;
  label: string;
  value: string;
  error?: string;
  isRequired: boolean;
  onChange: (value: string) => void;
};

export function AnswerField({
  question,
  label,
  value,
  error,
  isRequired,
  onChange,
}: Props) {
  const styles = useStyles();
  if (question.type === 'text') {
    // An answer given while this was a choice question is stored as the choice's ID.
    const text = formatAnswer(question, value);
    return (
      <TextField
        label={label}
        value={text}
        error={error}
        maxLength={MAX_ANSWER_LENGTH}
        onChangeText={onChange}
      />
    );
  }
  const choices = question.choices.filter(
    choice => !choice.isArchived || choice.id === value,
  );
  return (
    <Field label={label} error={error}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap="none"
        canWrap
        style={styles.choices}>
        {choices.map(choice => (
          <FilterChip
            key={choice.id}
            role="radio"
            label={choice.label}
            icon={choice.id === value ? Check : undefined}
            isSelected={choice.id === value}
            onPress={() =>
              onChange(choice.id === value && !isRequired ? '' : choice.id)
            }
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  choices: {columnGap: spacing.sm},
}));
