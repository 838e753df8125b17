import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import { useCardStyle } from './Card';
import { Icon, IconDisc, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Sets the title in the symbol font. */
  symbol?: boolean;
  detail?: string;
  detailLines?: number;
  icon?: Glyph;
  iconTone?: Tone;
  iconColor?: string;
  value?: string;
  valueTone?: Tone;
  subvalue?: string;
  subvalueTone?: Tone;
  /** Beside the title, such as a `Badge`. */
  badge?: ReactNode;
  /** Controls of their own, outside the row's press. */
  trailing?: ReactNode;
  /** No card around it, for rows inside a flush `Card` or a sheet. */
  bare?: boolean;
  onPress?: () => void;
}

export function ListRow(props: Props): ReactElement {
  const { title, detail, icon, value, subvalue, trailing, onPress } = props;
  const card = useCardStyle();
  const Body = onPress ? Touchable : View;
  const name = (
    <Text variant={props.symbol ? 'symbol' : 'strong'} numberOfLines={2}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.row, !props.bare && card]}>
      <Body onPress={onPress} style={styles.body}>
        {icon && <IconDisc name={icon} tone={props.iconTone} color={props.iconColor} />}
        <View style={styles.words}>
          {props.badge ? (
            <View style={styles.titleLine}>
              {name}
              {props.badge}
            </View>
          ) : (
            name
          )}
          {detail ? (
            <Text variant="caption" tone="quiet" numberOfLines={props.detailLines ?? 2}>
              {detail}
            </Text>
          ) : null}
        </View>
        {value !== undefined ? (
          <View style={styles.figures}>
            <Text variant="strong" tone={props.valueTone} align="right">
              {value}
            </Text>
            {subvalue ? (
              <Text variant="caption" tone={props.subvalueTone ?? 'quiet'} align="right">
                {subvalue}
              </Text>
            ) : null}
          </View>
        ) : (
          onPress && !trailing && <Icon name="angle-right" size={size.iconLarge} />
        )}
      </Body>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: size.touch + space.snug,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    padding: space.snug,
  },
  words: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  figures: { maxWidth: '56%', gap: 2 },
});
