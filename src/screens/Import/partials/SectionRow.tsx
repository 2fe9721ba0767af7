import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {useStyles} from '@hooks/useStyles';
import type {SectionName} from '../previewItems';
import {themedStyles} from '../styles';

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
  const styles = useStyles(themedStyles);
  return (
    <ListRow
      {...APPEARANCE_BY_SECTION[name]}
      first
      last={!isExpanded}
      style={styles.cardStart}
      title={t(`sheetImport.preview.sections.${name}`, {count})}
      subtitle={t(`sheetImport.preview.sectionHints.${name}`)}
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
