import {getDaysUntil} from './calendar';
import type {EntryContent} from './documents/entries';
import type {Founding, FundHeader, Terms} from './documents/funds';
import {getDecimalCount} from './money/currencies';
import {listSettingsChanges, type SettingsChange} from './documents/payloads';
import {updateOrganizerIds} from './recording/roles';

export const MAX_TARGET_DECIMAL_COUNT = 2;

export const SETTINGS_FIELDS = [
  'name',
  'description',
  'targetMinor',
  'currency',
  'deadline',
  'status',
] as const;

export type FundSettings = Pick<FundHeader, (typeof SETTINGS_FIELDS)[number]>;

/** Forms require a deadline after today; the server allows one day less for time zones. */
export function areTermsAcceptable(
  {targetMinor, deadline}: Partial<Terms>,
  currency: string,
  serverTime: number,
): boolean {
  const targetStep =
    10 ** Math.max(0, getDecimalCount(currency) - MAX_TARGET_DECIMAL_COUNT);
  return (
    (targetMinor === undefined || targetMinor % targetStep === 0) &&
    (deadline === undefined || getDaysUntil(deadline, serverTime) >= 0)
  );
}

export function applySettingsChange<Settings extends FundSettings>(
  settings: Settings,
  change: SettingsChange,
): Settings {
  if (change.kind === 'archive') {
    return {...settings, status: 'archived'};
  }
  if (change.kind !== 'terms') {
    return settings;
  }
  return {
    ...settings,
    name: change.name ?? settings.name,
    description: change.description ?? settings.description,
    targetMinor: change.targetMinor ?? settings.targetMinor,
    deadline: change.deadline ?? settings.deadline,
  };
}

/** The settings and organizers that follow from `founding` and the chain. */
export function replaySettings(
  founding: Founding,
  entries: readonly EntryContent[],
): {settings: FundSettings; organizerIds: Set<string>} {
  let settings: FundSettings = {...founding, status: 'active'};
  const organizerIds = new Set([founding.createdBy]);
  for (const change of listSettingsChanges(entries)) {
    settings = applySettingsChange(settings, change);
    updateOrganizerIds(organizerIds, change);
  }
  return {settings, organizerIds};
}
