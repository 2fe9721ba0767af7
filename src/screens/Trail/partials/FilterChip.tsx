import {useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {
  PickerSheet,
  type PickerOption,
} from '@components/organisms/PickerSheet';

interface FilterChipProps<Value extends string> {
  title: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  value: Value | null;
  getLabel: (value: Value) => string;
  /** Called only when the picker opens, since the list can be long. */
  listOptions: () => PickerOption<Value>[];
  onChange: (value: Value | null) => void;
}

const ANY_VALUE = '';
const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

export function FilterChip<Value extends string>({
  title,
  anyLabel,
  value,
  getLabel,
  listOptions,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [options, setOptions] = useState<PickerOption<Value>[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  const label = value === null ? anyLabel : getLabel(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setOptions(listOptions());
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        dropdown
        label={label}
        aria-label={t('trail.filters.label', {filter: title, value: label})}
        selected={value !== null}
        onPress={openPicker}
      />
      <PickerSheet<Value | typeof ANY_VALUE>
        visible={isOpen}
        title={title}
        options={[{value: ANY_VALUE, label: anyLabel}, ...options]}
        selectedValue={value ?? ANY_VALUE}
        searchable={options.length > MAX_UNSEARCHABLE_OPTION_COUNT}
        onSelect={selected =>
          onChange(selected === ANY_VALUE ? null : selected)
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
