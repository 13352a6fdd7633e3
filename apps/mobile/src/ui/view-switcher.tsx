import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listOptions } from './option';
import { type ColumnWidth, getColumnStyle } from './screen';
import { SegmentedControl } from './segmented-control';
import { space } from './theme';

interface ViewSwitcherProps<Name extends string> {
  labels: Record<Name, string>;
  view: Name;
  width?: ColumnWidth;
}

/** A param comes from the address, so it can hold anything. The default is the first view. */
export function parseView<Name extends string>(
  labels: Record<Name, string>,
  param: string | undefined,
): Name {
  const names = Object.keys(labels) as [Name, ...Name[]];
  return names.find((name) => name === param) ?? names[0];
}

/** Sits above a screen's views and sets its `view` param, so that each view has an address. */
export function ViewSwitcher<Name extends string>({
  labels,
  view,
  width,
}: ViewSwitcherProps<Name>): ReactNode {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (
    <View style={[getColumnStyle(width), { paddingVertical: space.sm }]}>
      <SegmentedControl
        label="View"
        options={listOptions(labels)}
        value={view}
        onChange={(value) => navigation.setParams({ view: value })}
      />
    </View>
  );
}
