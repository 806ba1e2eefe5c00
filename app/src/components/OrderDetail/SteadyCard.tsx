import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../ui/Button';
import {Card, type CardProps} from '../ui/Card';

const LEAST_WORTH_FOLDING = 16;

interface Props extends CardProps {
  /** The height beyond which the card starts folded. */
  foldAt?: number;
  onUnfold?(): void;
}

/**
 * A card above the lines. Only the user changes its height: content that grows
 * in a live update waits behind "Show all", so the rows below stay where they are.
 */
export function SteadyCard({
  foldAt,
  onUnfold,
  aside,
  children,
  ...card
}: Props): ReactElement {
  const [size, setSize] = useState<{
    width: number;
    natural: number;
    held: number;
  } | null>(null);
  const folded = (natural: number): number =>
    foldAt && natural > foldAt + LEAST_WORTH_FOLDING ? foldAt : natural;
  const hidesSome = size !== null && size.natural > size.held + 1;
  const canFold = size !== null && folded(size.held) < size.held;

  function toggle(): void {
    setSize(
      size && {...size, held: hidesSome ? size.natural : folded(size.natural)},
    );
    if (hidesSome) {
      onUnfold?.();
    }
  }

  return (
    <Card
      {...card}
      aside={
        <>
          {aside}
          {(hidesSome || canFold) && (
            <Button
              small
              look="link"
              label={hidesSome ? 'Show all' : 'Fold'}
              onPress={toggle}
              style={styles.toggle}
            />
          )}
        </>
      }>
      <View
        style={[
          styles.window,
          size ? {height: size.held} : {maxHeight: foldAt},
        ]}>
        <View
          style={size && styles.unbounded}
          onLayout={({
            nativeEvent: {
              layout: {width, height},
            },
          }) => {
            // A covered screen measures as nothing.
            if (width > 0) {
              setSize(last => ({
                width,
                natural: height,
                held: last?.width === width ? last.held : folded(height),
              }));
            }
          }}>
          {children}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: {marginRight: -12, marginLeft: -8},
  window: {overflow: 'hidden'},
  unbounded: {position: 'absolute', top: 0, left: 0, right: 0},
});
