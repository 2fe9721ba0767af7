import type {ReactElement, ReactNode} from 'react';
import {BottomSheet} from '../BottomSheet';
import {OptionList, type OptionListProps} from './OptionList';

interface PickerSheetProps<
  Value extends string,
> extends OptionListProps<Value> {
  visible: boolean;
  title: string;
  /** Shown above the options. */
  header?: ReactNode;
  onHidden?: () => void;
}

/** Calls `onClose` itself after a selection. */
export function PickerSheet<Value extends string>({
  visible,
  title,
  header,
  onHidden,
  ...listProps
}: PickerSheetProps<Value>): ReactElement {
  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={listProps.onClose}
      onHidden={onHidden}
      fullHeight={listProps.searchable}>
      {header}
      <OptionList {...listProps} />
    </BottomSheet>
  );
}
