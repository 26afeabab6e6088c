import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from './Button';
import {Row} from './Stack';

/** Buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({
  buttons,
}: {
  buttons: readonly (ComponentProps<typeof Button> | false)[];
}) {
  return (
    <Row gap="sm" canWrap>
      {buttons.map(
        props =>
          props && (
            <Button key={props.label} {...props} style={styles.button} />
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, maxWidth: '100%'}});
