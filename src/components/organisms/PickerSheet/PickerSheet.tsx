import type {ReactElement} from 'react';
import {BottomSheet} from '../BottomSheet';
import {OptionList, type OptionListProps} from './OptionList';

interface PickerSheetProps<
  Value extends string,
> extends OptionListProps<Value> {
  visible: boolean;
  title: string;
}

/** Calls `onClose` itself after a selection. */
export function PickerSheet<Value extends string>({
  visible,
  title,
  ...listProps
}: PickerSheetProps<Value>): ReactElement {
  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={listProps.onClose}
      fullHeight={listProps.searchable}>
      <OptionList {...listProps} />
    </BottomSheet>
  );
}
