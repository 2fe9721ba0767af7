import type {NamedPerson} from '@ledger/sheets/matchPeople';
import type {ImportPlan, PlannedRow} from '@ledger/sheets/planImport';
import type {
  Sheet,
  SheetColumn,
  SheetRow,
  SkippedRow,
} from '@ledger/sheets/types';

const SECTION_NAMES = ['columns', 'people', 'imported', 'skipped'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];

export type PreviewItem =
  | {kind: 'section'; name: SectionName; count: number; isExpanded: boolean}
  | {kind: 'column'; column: SheetColumn; columnIndex: number}
  | {kind: 'person'; person: NamedPerson}
  | {kind: 'imported'; row: SheetRow}
  | {kind: 'skipped'; row: SkippedRow}
  | {kind: 'selectAll'}
  | {kind: 'planned'; planned: PlannedRow};

interface PreviewContent {
  sheet: Sheet;
  plan: ImportPlan;
  /** Skipped by the reader; `plan.skipped` holds the rest. */
  unreadRows: readonly SkippedRow[];
  newPeople: readonly NamedPerson[];
}

/** The amount's cell. Unlike the clientId, it survives a change of type or date order. */
export function getRowKey({line, columnIndex}: SheetRow): string {
  return `${line}:${columnIndex}`;
}

export function isFirstInCard({kind}: PreviewItem): boolean {
  return kind === 'section' || kind === 'selectAll';
}

export function isLastInCard(
  items: readonly PreviewItem[],
  index: number,
): boolean {
  const nextItem = items[index + 1];
  return nextItem === undefined || isFirstInCard(nextItem);
}

function groupBySection({
  sheet,
  plan,
  unreadRows,
  newPeople,
}: PreviewContent): Record<SectionName, PreviewItem[]> {
  const columns = sheet.delimiter === null ? [] : sheet.columns;
  return {
    columns: columns.map((column, columnIndex) => ({
      kind: 'column',
      column,
      columnIndex,
    })),
    people: newPeople.map(person => ({kind: 'person', person})),
    imported: plan.alreadyImported.map(row => ({kind: 'imported', row})),
    skipped: [...unreadRows, ...plan.skipped]
      .sort((first, second) => first.line - second.line)
      .map(row => ({kind: 'skipped', row})),
  };
}

/** The rows to record come last, so that thousands of them hide no other section. */
export function buildPreviewItems(
  content: PreviewContent,
  expandedSections: Record<SectionName, boolean>,
): PreviewItem[] {
  const itemsBySection = groupBySection(content);
  const sections = SECTION_NAMES.filter(
    name => itemsBySection[name].length > 0,
  ).flatMap((name): PreviewItem[] => {
    const items = itemsBySection[name];
    const isExpanded = expandedSections[name];
    return [
      {kind: 'section', name, count: items.length, isExpanded},
      ...(isExpanded ? items : []),
    ];
  });
  const rows = content.plan.newRows.map((planned): PreviewItem => ({
    kind: 'planned',
    planned,
  }));
  return rows.length > 0
    ? [...sections, {kind: 'selectAll'}, ...rows]
    : sections;
}
