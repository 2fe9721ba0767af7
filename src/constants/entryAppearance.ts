import type {IconName} from '@icons/icons';
import type {EntryType} from '@ledger/documents/entries';
import type {LinkStatus} from '@ledger/queries/trail';
import type {Tone} from './theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const APPEARANCE_BY_ENTRY_TYPE: Record<EntryType, Appearance> = {
  pledge: {icon: 'handshake', tone: 'accent'},
  contribution: {icon: 'arrowDown', tone: 'moneyIn'},
  spending: {icon: 'arrowUp', tone: 'moneyOut'},
  reversal: {icon: 'rotateLeft', tone: 'muted'},
  settings: {icon: 'sliders', tone: 'muted'},
};

export const APPEARANCE_BY_LINK_STATUS: Record<LinkStatus, Appearance> = {
  valid: {icon: 'link', tone: 'moneyIn'},
  failing: {icon: 'linkSlash', tone: 'alarm'},
  unverified: {icon: 'circleQuestion', tone: 'muted'},
};
