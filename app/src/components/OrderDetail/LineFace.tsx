import {variantLabel, type OrderLine} from '@wfs/domain';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette, radii, tones} from '../../constants/theme';
import {useCramped, useTextRoom, useTextScale} from '../../hooks/useTextScale';
import {AppText, lineHeightOf} from '../ui/AppText';
import type {Remark} from './lineRemark';

const QUANTITY_WIDTH = 48;
const LONGEST_REMARK_WIDTH = 250;
/** The list's inset, the row's padding and the column of the line's number. */
const BESIDE_REMARK = 102;

interface Props {
  line: OrderLine;
  position: number | null;
  remark: Remark;
  struck?: boolean;
  /** The control at the right. */
  children: ReactNode;
}

const Product = memo(
  ({
    name,
    sku,
    attributes,
    struck,
  }: Pick<OrderLine, 'name' | 'sku' | 'attributes'> &
    Pick<Props, 'struck'>): ReactElement => {
    const variant = variantLabel(attributes);
    return (
      <>
        <AppText size="body" weight="medium" style={struck && styles.struck}>
          {name}
        </AppText>
        <View style={styles.tags}>
          {variant ? (
            <AppText
              weight="semibold"
              color={palette.accent}
              style={styles.tag}>
              {variant}
            </AppText>
          ) : null}
          <AppText
            size="caption"
            color={palette.inkMuted}
            style={[styles.tag, styles.code]}>
            {sku}
          </AppText>
        </View>
      </>
    );
  },
);

/** What a row shows. The remark's room is reserved, so no change of state alters the height. */
export function LineFace({
  line,
  position,
  remark,
  struck,
  children,
}: Props): ReactElement {
  const cramped = useCramped();
  const remarkLines = Math.ceil(
    LONGEST_REMARK_WIDTH / useTextRoom(BESIDE_REMARK),
  );
  const minHeight = remarkLines * lineHeightOf('caption') * useTextScale();
  const product = (
    <Product
      name={line.name}
      sku={line.sku}
      attributes={line.attributes}
      struck={struck}
    />
  );

  return (
    <>
      <View style={styles.main}>
        <AppText centered size="headline" weight="bold" style={styles.figure}>
          {line.quantity}
        </AppText>
        <View style={styles.wide}>{!cramped && product}</View>
        {children}
      </View>
      {cramped && product}
      <View style={styles.under}>
        <AppText
          centered
          size="caption"
          color={palette.inkMuted}
          style={styles.figure}>
          {position && `#${position}`}
        </AppText>
        <AppText
          size="caption"
          weight="medium"
          color={tones[remark.tone].ink}
          numberOfLines={line.not_taken_reason ? undefined : remarkLines}
          style={[styles.wide, {minHeight}]}>
          {remark.text}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  main: {flexDirection: 'row', alignItems: 'center', gap: 10},
  under: {flexDirection: 'row', gap: 10, marginTop: 2},
  figure: {minWidth: QUANTITY_WIDTH},
  wide: {flex: 1},
  struck: {textDecorationLine: 'line-through'},
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  tag: {maxWidth: '100%'},
  code: {
    paddingHorizontal: 6,
    borderRadius: radii.chip,
    backgroundColor: palette.page,
  },
});
