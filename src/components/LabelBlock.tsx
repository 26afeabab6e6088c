import {Stack} from './Stack';
import {Text} from './Text';

export type LabelBlockProps = {label: string; description?: string};

/** The text beside a control in a row. */
export function LabelBlock({label, description}: LabelBlockProps) {
  return (
    <Stack gap="none" isFlexible>
      <Text variant="bodyStrong">{label}</Text>
      {!!description && (
        <Text variant="small" colour="textSecondary">
          {description}
        </Text>
      )}
    </Stack>
  );
}
