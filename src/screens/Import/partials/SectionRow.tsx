import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import type {SectionName} from '../previewItems';

const APPEARANCE_BY_SECTION = {
  columns: {icon: 'sliders', tone: 'accent'},
  people: {icon: 'userPlus', tone: 'accent'},
  imported: {icon: 'circleCheck', tone: 'moneyIn'},
  skipped: {icon: 'ban', tone: 'moneyOut'},
} as const;

interface SectionRowProps {
  name: SectionName;
  count: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function SectionRow({
  name,
  count,
  isExpanded,
  onPress,
}: SectionRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ListRow
      {...APPEARANCE_BY_SECTION[name]}
      first
      last={!isExpanded}
      title={t(`sheetImport.preview.sections.${name}`, {count})}
      subtitle={t(`sheetImport.preview.sectionHints.${name}`, {count})}
      aria-expanded={isExpanded}
      onPress={onPress}
      trailing={
        <Icon
          name={isExpanded ? 'chevronUp' : 'chevronDown'}
          size={14}
          color="muted"
        />
      }
    />
  );
}
