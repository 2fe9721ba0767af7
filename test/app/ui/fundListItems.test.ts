import type {Fund} from '@ledger/documents/funds';
import {buildListItems} from '@screens/FundList/buildListItems';
import type {QueuedDraft} from '@store/drafts/draftsSlice';
import {createI18n} from '@utils/i18n';

const {t} = createI18n('en');
const NO_CONTENT = {funds: [], downloadingFundIds: [], orphanedDrafts: []};

test('lists archived funds last, under their own heading', () => {
  const funds = [
    {id: 'trip', status: 'archived'},
    {id: 'roof', status: 'active'},
  ] as Fund[];

  expect(buildListItems({...NO_CONTENT, funds}, t)).toMatchObject([
    {key: 'roof'},
    {title: 'Archived'},
    {key: 'trip'},
  ]);
});

test('groups orphaned drafts by fund', () => {
  const orphanedDrafts = [
    {fundId: 'roof', fundName: 'Roof', draft: {clientId: 'a'}},
    {fundId: 'trip', fundName: 'Trip', draft: {clientId: 'b'}},
    {fundId: 'roof', fundName: 'Roof', draft: {clientId: 'c'}},
  ] as QueuedDraft[];

  expect(buildListItems({...NO_CONTENT, orphanedDrafts}, t)).toMatchObject([
    {title: 'Not recorded in Roof'},
    {key: 'a', isFirst: true, isLast: false},
    {key: 'c', isFirst: false, isLast: true},
    {kind: 'draftsFooter', drafts: [{fundId: 'roof'}, {fundId: 'roof'}]},
    {title: 'Not recorded in Trip'},
    {key: 'b', isFirst: true, isLast: true},
    {kind: 'draftsFooter', drafts: [{fundId: 'trip'}]},
  ]);
});
