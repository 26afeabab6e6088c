import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Divider, Row, Text} from '../../../components';

export type Fact = {label: string; value: string; isProblem?: boolean};

/** Label and value pairs. Renders nothing without any. */
export function FactList({facts}: {facts: readonly Fact[]}) {
  if (facts.length === 0) {
    return null;
  }
  return (
    <Card>
      {facts.map(({label, value, isProblem}, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row align="flex-start" accessible>
            <Text variant="small" colour="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Text
              variant="label"
              colour={isProblem ? 'dangerText' : 'text'}
              selectable
              style={styles.value}>
              {value}
            </Text>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  value: {flex: 2.2, minWidth: 0},
});
