import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {Icon} from '@components/atoms/Icon';
import {Money} from '@components/atoms/Money';
import {Row, type RowProps} from '@components/atoms/Row';
import {Text} from '@components/atoms/Text';
import {ListRow} from '@components/molecules/ListRow';
import {APPEARANCE_BY_ENTRY_TYPE} from '@constants/entryAppearance';
import {SPACING} from '@constants/theme';
import type {DraftRefusal} from '@ledger/api';
import {toOwnContent} from '@ledger/recording/draftEffects';
import type {Draft} from '@ledger/recording/drafts';
import type {Entry} from '@ledger/documents/entries';
import {getSignedDraftAmount} from '@ledger/queries/trail';
import {
  describeEntry,
  describeOrigin,
  type EntryTextContext,
} from '@utils/describeEntry';
import {addDraftNames, describeDraftDetails} from './draftTexts';

interface DraftRowProps extends Pick<RowProps, 'first' | 'last'> {
  draft: Draft;
  /** Null while the draft is pending. */
  refusal: DraftRefusal | null;
  actorId: string;
  textContext: EntryTextContext;
  /** The fund's entries, in which a reversal finds its amount. */
  entries?: readonly Entry[];
  onDelete: (clientIds: readonly string[]) => void;
}

const APPEARANCE_BY_STATE = {
  pending: {icon: 'clock', color: 'muted'},
  failed: {icon: 'circleExclamation', color: 'alarm'},
} as const;

export const DraftRow = memo(function DraftRowView({
  draft,
  refusal,
  actorId,
  textContext,
  entries = [],
  onDelete,
  first,
  last,
}: DraftRowProps): ReactElement {
  const {t, currency} = textContext;
  const draftContext = addDraftNames(textContext, draft);
  const content = toOwnContent(draft, actorId);
  const amountMinor = getSignedDraftAmount(draft, entries);
  const isFailed = refusal !== null;
  const state = isFailed ? 'failed' : 'pending';
  const {icon, color} = APPEARANCE_BY_STATE[state];
  const details = describeDraftDetails(draft, textContext);

  return (
    <View>
      <ListRow
        accessible
        role="group"
        first={first}
        last={last && !isFailed}
        style={isFailed && styles.withoutDivider}
        icon={APPEARANCE_BY_ENTRY_TYPE[draft.type].icon}
        tone="muted"
        title={describeEntry(content, draftContext)}
        subtitle={describeOrigin(content, draft.createdAt, draftContext)}
        trailing={
          <>
            {amountMinor !== null && (
              <Money
                amountMinor={amountMinor}
                currency={currency}
                signed={draft.type !== 'pledge'}
                color="muted"
              />
            )}
            <View style={styles.state}>
              <Text variant="caption" color={color}>
                {t(`trail.drafts.${state}`)}
              </Text>
              <Icon name={icon} color={color} size={12} />
            </View>
          </>
        }
      />
      {isFailed && (
        <Row last={last} style={styles.failure}>
          {details ? <Text color="muted">{details}</Text> : null}
          <Text color="alarm">{t(`trail.refusals.${refusal}`)}</Text>
          <Button
            compact
            variant="outline"
            icon="trash"
            label={t('trail.drafts.delete')}
            onPress={() => onDelete([draft.clientId])}
          />
        </Row>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  withoutDivider: {borderBottomWidth: 0},
  state: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  failure: {
    flexDirection: 'column',
    alignItems: 'stretch',
    rowGap: SPACING.sm,
    paddingTop: 0,
    paddingBottom: SPACING.md,
  },
});
