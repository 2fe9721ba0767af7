import type {TFunction} from 'i18next';
import type {FundDetails} from '@ledger/documents/funds';
import type {QueuedDraft} from '@store/drafts/draftsSlice';

export type FundListItem = {key: string} & (
  | {kind: 'heading'; title: string}
  | {kind: 'fund'; fund: FundDetails}
  | {kind: 'download'; fundId: string}
  | {kind: 'draft'; queued: QueuedDraft; isFirst: boolean; isLast: boolean}
  | {kind: 'draftsFooter'; drafts: readonly QueuedDraft[]}
);

interface ListContent {
  funds: readonly FundDetails[];
  downloadingFundIds: readonly string[];
  orphanedDrafts: readonly QueuedDraft[];
}

function buildFundItems(
  funds: readonly FundDetails[],
  status: FundDetails['status'],
): FundListItem[] {
  return funds
    .filter(fund => fund.status === status)
    .map(fund => ({kind: 'fund', key: fund.id, fund}));
}

function buildDownloadItem(fundId: string): FundListItem {
  return {kind: 'download', key: `download-${fundId}`, fundId};
}

function buildDraftItems(
  fundId: string,
  drafts: readonly QueuedDraft[],
): FundListItem[] {
  const rows = drafts.map((queued, index): FundListItem => ({
    kind: 'draft',
    key: queued.draft.clientId,
    queued,
    isFirst: index === 0,
    isLast: index === drafts.length - 1,
  }));
  return [...rows, {kind: 'draftsFooter', key: `footer-${fundId}`, drafts}];
}

function buildSection(
  key: string,
  title: string,
  items: FundListItem[],
): FundListItem[] {
  return items.length === 0 ? [] : [{kind: 'heading', key, title}, ...items];
}

/** In order: active funds, first downloads, orphaned drafts by fund, archived funds. */
export function buildListItems(
  {funds, downloadingFundIds, orphanedDrafts}: ListContent,
  t: TFunction,
): FundListItem[] {
  const nameByFundId = new Map(
    orphanedDrafts.map(({fundId, fundName}) => [fundId, fundName]),
  );
  const draftSections = [...nameByFundId].flatMap(([fundId, name]) =>
    buildSection(
      `drafts-${fundId}`,
      t('fundList.unsentHeading', {name}),
      buildDraftItems(
        fundId,
        orphanedDrafts.filter(queued => queued.fundId === fundId),
      ),
    ),
  );
  return [
    ...buildFundItems(funds, 'active'),
    ...downloadingFundIds.map(buildDownloadItem),
    ...draftSections,
    ...buildSection(
      'archived',
      t('fundList.archived'),
      buildFundItems(funds, 'archived'),
    ),
  ];
}
