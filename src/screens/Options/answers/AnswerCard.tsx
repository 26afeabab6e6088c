import {formatCount, type Guest, type Question} from '@foyer/domain/model';
import {summarizeAnswers, type AnswerSummary} from '@foyer/domain/questions';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {
  Button,
  Card,
  createThemedStyles,
  ProgressBar,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../components';

const PREVIEW_ANSWER_COUNT = 3;

type TextAnswer = AnswerSummary['textAnswers'][number];

const getAnswerKey = ({guestId, personIndex}: TextAnswer) =>
  `${guestId}-${personIndex}`;

function TextAnswerRow({answer}: {answer: TextAnswer}) {
  return (
    <Stack gap="none" style={useStyles().textAnswer}>
      <Text>{answer.text}</Text>
      <Text variant="caption" colour="textSecondary">
        {answer.personName}
      </Text>
    </Stack>
  );
}

export function AnswerCard({
  question,
  guests,
}: {
  question: Question;
  guests: readonly Guest[];
}) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const {choiceTotals, textAnswers, answeredCount, missingCount} = useMemo(
    () => summarizeAnswers(question, guests),
    [question, guests],
  );
  const status = question.isArchived
    ? 'No longer asked'
    : missingCount > 0 && `${missingCount} not answered`;

  return (
    <Card>
      <Stack gap="none">
        <Text role="heading" variant="subheading">
          {question.label}
        </Text>
        <Text variant="small" colour="textSecondary">
          {[formatCount(answeredCount, 'answer'), status]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Stack>
      {choiceTotals.map(({id, label, isArchived, count}) => (
        <Stack key={id} gap="xs">
          <Row>
            <Text variant="label" style={styles.choiceLabel}>
              {isArchived ? `${label} (removed)` : label}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {count}
            </Text>
          </Row>
          <ProgressBar
            progress={count / Math.max(1, answeredCount)}
            label={`${label}: ${count}`}
          />
        </Stack>
      ))}
      {textAnswers.length > 0 && (
        <Stack gap="none">
          {textAnswers.slice(0, PREVIEW_ANSWER_COUNT).map(answer => (
            <TextAnswerRow key={getAnswerKey(answer)} answer={answer} />
          ))}
        </Stack>
      )}
      {textAnswers.length > PREVIEW_ANSWER_COUNT && (
        <Button
          label={`Show all ${textAnswers.length}`}
          variant="tinted"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Sheet
        isVisible={isExpanded}
        isScrollable={false}
        title={formatCount(textAnswers.length, 'answer')}
        subtitle={question.label}
        onClose={() => setIsExpanded(false)}>
        <FlashList
          data={textAnswers}
          keyExtractor={getAnswerKey}
          renderItem={({item}) => <TextAnswerRow answer={item} />}
        />
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles(({colours, spacing}) => ({
  choiceLabel: {flex: 1},
  textAnswer: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
