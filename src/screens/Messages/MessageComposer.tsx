import {messageBodySchema} from '@foyer/domain/messages';
import {MAX_MESSAGE_LENGTH} from '@foyer/domain/model';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {
  createThemedStyles,
  IconButton,
  Row,
  Text,
  useTheme,
} from '../../components';
import {useFieldStyles} from '../../components/Field';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;
const MAX_INPUT_HEIGHT = 132;

export function MessageComposer({onSend}: {onSend: (body: string) => void}) {
  const {colours, scheme} = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [text, setText] = useState('');
  const {data: body} = messageBodySchema.safeParse(text);
  const isTooLong = text.length > MAX_MESSAGE_LENGTH && body === undefined;

  function sendText() {
    if (body !== undefined) {
      onSend(body);
      setText('');
    }
  }

  return (
    <>
      {text.length > COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          colour={isTooLong ? 'dangerText' : 'textSecondary'}
          align="right"
          isTabular>
          {isTooLong && 'Too long: '}
          {text.length.toLocaleString('en-GB')} of{' '}
          {MAX_MESSAGE_LENGTH.toLocaleString('en-GB')} characters
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <View
          style={[
            fieldStyles.box,
            styles.box,
            isTooLong && fieldStyles.invalid,
          ]}>
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Write a message"
            placeholderTextColor={colours.textSecondary}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={setText}
            style={[fieldStyles.input, styles.input]}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          isDisabled={body === undefined}
          onPress={sendText}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({radii, sizes, spacing}) => ({
  box: {flex: 1, minHeight: sizes.touchTarget, borderRadius: radii.sheet},
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
}));
