import type {ReactElement} from 'react';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/atoms/Button';
import {CardSegment} from '@components/atoms/CardSegment';
import {SectionHeading} from '@components/atoms/SectionHeading';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {
  KEEP_SCROLL_OFFSET,
  LIST_CONTENT_STYLE,
} from '@components/templates/ScreenTemplate';
import {AppScreen} from '@screens/shared/AppScreen';
import {DeleteFailedDraftsButton} from '@screens/shared/DeleteFailedDraftsButton';
import type {FundListItem} from './buildListItems';
import {DownloadCard} from './partials/DownloadCard';
import {EmptyFundList} from './partials/EmptyFundList';
import {FundCard} from './partials/FundCard';
import {OrphanedDraftRow} from './partials/OrphanedDraftRow';
import {useFundList} from './useFundList';

function renderItem({item}: {item: FundListItem}): ReactElement {
  switch (item.kind) {
    case 'heading':
      return <SectionHeading inList title={item.title} />;
    case 'fund':
      return <FundCard fund={item.fund} />;
    case 'download':
      return <DownloadCard fundId={item.fundId} />;
    case 'draft':
      return (
        <CardSegment first={item.isFirst} last={item.isLast}>
          <OrphanedDraftRow
            queued={item.queued}
            first={item.isFirst}
            last={item.isLast}
          />
        </CardSegment>
      );
    case 'draftsFooter':
      return <DeleteFailedDraftsButton drafts={item.drafts} />;
  }
}

export function FundList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useFundList();
  return (
    <AppScreen
      leading="menu"
      title={t('fundList.title')}
      subtitle={t('fundList.subtitle')}
      scrollable={items.length === 0}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t('fundList.join')}
            onPress={() => navigation.navigate('JoinFund')}
          />
          <Button
            label={t('fundList.create')}
            onPress={() => navigation.navigate('CreateFund')}
          />
        </ButtonRow>
      }>
      {items.length === 0 ? (
        <EmptyFundList />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          getItemType={item => item.kind}
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </AppScreen>
  );
}
