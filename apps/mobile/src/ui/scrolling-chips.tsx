import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chips } from './chips';
import type { SelectProps } from './option';
import { space } from './theme';

/** One line of chips that scrolls under the screen's gutters. */
export function ScrollingChips<Value extends string>(props: SelectProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Chips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
});
