import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { type ColorName, MIN_ROW_HEIGHT, radius, space } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Partial<
  Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'disabled'>
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconSource;
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. Pass null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon source={icon} color={titleColor} size={22} />}
      {leading}
      <Column fill>
        <Text variant="row" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon source={ChevronRight} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
