import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, Row, Text, useIsLargeText} from '../../../components';

export type Fact = {label: string; value: string; isProblem?: boolean};

/** Beside its label, a word of this length, such as an email address, would be split. */
const LONG_WORD_PATTERN = /\S{21}/;

function FactRow({label, value, isProblem}: Fact) {
  const isStacked = useIsLargeText() || LONG_WORD_PATTERN.test(value);
  const Container = isStacked ? View : Row;
  return (
    <Container accessible style={!isStacked && styles.row}>
      <Text
        variant="small"
        colour="textSecondary"
        style={!isStacked && styles.label}>
        {label}
      </Text>
      <Text
        variant="label"
        colour={isProblem ? 'dangerText' : 'text'}
        selectable
        style={!isStacked && styles.value}>
        {value}
      </Text>
    </Container>
  );
}

/** Label and value pairs. Renders nothing without any. */
export function FactList({facts}: {facts: readonly Fact[]}) {
  if (facts.length === 0) {
    return null;
  }
  return (
    <Card>
      {facts.map((fact, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <FactRow {...fact} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  label: {flex: 1},
  value: {flex: 2.2, minWidth: 0},
});
