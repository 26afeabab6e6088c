import {useState} from 'react';
import {Button, Stack, Text} from '../../../components';

const MAX_UNCOLLAPSED_LENGTH = 280;
const COLLAPSED_LINE_COUNT = 4;

/** A long description starts collapsed, so that the form below it stays in reach. */
export function Description({text}: {text: string}) {
  const [isExpanded, setIsExpanded] = useState(false);
  return !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH ? (
    <Stack gap="none" align="flex-start">
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <Button
        label="Read more"
        variant="text"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    </Stack>
  ) : (
    <Text selectable>{text}</Text>
  );
}
