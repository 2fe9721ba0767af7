import {
  MONEY_TYPES,
  type EntryType,
  type MoneyType,
} from '../documents/entries';
import {foldText} from '../text';
import type {ColumnMeaning} from './types';

// Each list holds comma-separated English and Spanish phrases in `toKeyword` form.

/**
 * Earlier phrases win when two columns claim one meaning. Earlier meanings win
 * when a header matches only by its words, as "Payment date" does.
 */
const HEADER_PHRASES: Record<ColumnMeaning, string> = {
  ignored: `balance, saldo, account, cuenta, iban, bic, card, tarjeta, phone, mobile,
    tel, telefono, movil, celular, email, e mail, correo, address, direccion, id,
    dni, nif, number, numero, code, codigo, ref, reference, referencia, method,
    metodo, mode, forma, bank, banco, due, owed, owes, outstanding, remaining,
    pendiente, expected, target, budget, presupuesto, quantity, qty, hash, seq,
    recorded, registrado, reverses, anula`,
  date: 'date, fecha, paid on, day, dia, when, timestamp',
  type: `type, tipo, kind, debit credit, credit debit, dr cr, cr dr, in out,
    direction, income expense, ingreso gasto`,
  status: 'status, estado, state',
  currency: 'currency, moneda, divisa, ccy, currency code',
  category: 'category, categoria, rubro',
  receiptNote: 'receipt note, nota del recibo, receipt, recibo, factura',
  recipient: `recipient, paid to, payee, destinatario, pagado a, beneficiario, vendor,
    supplier, proveedor, merchant, comercio, to`,
  pledge: `pledged, pledge, pledges, promised, prometido, promesa, promesas,
    compromiso, comprometido`,
  spending: `spent, gastado, debit, debits, money out, paid out, out, outflow,
    withdrawal, withdrawals, withdrawn, spending, expense, expenses, gasto, gastos,
    debe, debito, cargo, cargos, egreso, egresos, salida, salidas, cost, coste, costo`,
  contribution: `collected, recaudado, credit, credits, money in, paid in, in, inflow,
    deposit, deposits, received, contributed, contribution, contributions, donation,
    income, ingreso, ingresos, haber, credito, abono, abonos, entrada, entradas,
    recibido, aportado, aportacion, aportaciones, aporte, aportes, contribucion, donacion`,
  amount: `amount paid, paid, importe pagado, pagado, amount, importe, monto, cantidad,
    amt, sum, suma, value, valor, payment, pago, total, cuota, price, precio`,
  name: `name, names, full name, nombre, nombres, member, miembro, person, persona,
    contributor, donor, donante, giver, payer, paid by, pagado por, from, who,
    quien, socio, vecino, family, familia, flat, piso`,
  memo: `memo, concepto, description, descripcion, details, detalle, detalles, narrative,
    particulars, item, purpose, motivo, note, notes, nota, notas, comment, comments,
    comentario, comentarios, remarks, observaciones`,
  entryId: 'entry id, id del movimiento',
  personId: 'person id, id de la persona',
};

/** `unstated` words fit money in and money out alike. */
const TYPE_PHRASES: Record<EntryType | 'unstated', string> = {
  pledge: `${HEADER_PHRASES.pledge}, promise, promises, compromisos, promete, prometio`,
  contribution: `${HEADER_PHRASES.contribution}, cr, topup, top up, donations, donated, gave,
    contribuciones, donaciones, donativo, cuota, cuotas, aporto`,
  spending: `${HEADER_PHRASES.spending}, dr, spend, spendings, expenditure, costs,
    purchase, purchases, compra, compras`,
  reversal: 'reversal, anulacion, reversion',
  settings: 'settings, ajustes',
  unstated:
    'payment, paid, pago, pagado, transfer, transferencia, cash, efectivo',
};

const STATUS_PHRASES = {
  paid: `paid, yes, y, true, 1, x, ok, done, complete, completed, cleared, sent, si,
    has paid, fully paid, confirmed, settled, posted, booked, reconciled, success,
    successful, pagado, pagada, pago, ha pagado, han pagado, completado, confirmado, cobrado`,
  unpaid: `unpaid, not paid, not yet, not yet paid, not paid yet, no, n, false, 0, pending,
    owes, due, overdue, to pay, yet to pay, will pay, pendiente, pendientes, no pagado,
    no pago, no ha pagado, no han pagado, sin pagar, por pagar, debe, deben`,
  reversed: `reversed, reverted, cancelled, canceled, void, failed, declined, refunded,
    bounced, anulado, anulada, rechazado, devuelto`,
};

const MONTH_NAMES = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map(names => names.split(' '));

const MIN_PARTIAL_MATCH_LENGTH = 3;
const SURNAME_HEADER = /\b(?:surname|last name|family name|apellidos?)$/;
const PAYER_HEADER = /^(?:paid by|payer|pagado por)$/;
const PAID_AMOUNT_HEADER = /^(?:amount |total |importe )?(?:paid|pagado)$/;
const SHARE_HEADER =
  /^(?:contribution|cost[eo]?|aportacion|aporte|contribucion)$/;
const HEADING_FILLER =
  /\b(?:list|lista|of|de|the|our|so far|money|dinero|outstanding|other|otr[oa]s)\b/g;
const HEADING_TOPIC = / (?:for|from|para|del?) .+/;
const SETTLED_PAYMENT =
  /^(?:paid|pagad[oa]) (?:in full|in cash|cash|by|via|on|en efectivo|por|el)\b/;
const UNSETTLED_PAYMENT = new RegExp(
  '\\b(?:not|yet|unpaid|pending|owes?|owing|partial|pledge[ds]?|promised|tomorrow|later|' +
    '(?:will|to) (?:pay|send|give|bring|follow|be paid)|no han?|aun no|todavia|' +
    'pendientes?|debe|pagaran?|promete|prometido|manana)\\b',
);
/** Shorter keywords, such as "Dr" and "No", also occur in names. */
const MIN_QUALIFIER_LENGTH = 4;
export const MAX_QUALIFIER_WORD_COUNT = 3;
const TOTAL_WORD = '(?:(?:sub ?)?total(?:s|es)?|ttl|balance|saldo)';
const EXACT_TOTAL_LABEL = new RegExp(
  `^(?:grand |opening |closing )?${TOTAL_WORD}$`,
);
const SUMMARY_LABEL = new RegExp(
  `^${TOTAL_WORD}\\b|\\b${TOTAL_WORD}$|^(?:our |amount |we have |nos )?` +
    '(?:sum|suma|bal|target|goal|budget|remaining|deficit|raised|collected|cash [io]n hand|' +
    'so far|average|count|promedio|suma y sigue|totale|summe|jumla|合計|合计|المجموع|' +
    'meta|objetivo|presupuesto|faltan?|quedan?|restante|recaudado|llevamos)(?: so far| is)?$',
);
const PRINTABLE_ASCII = /^[ -~]*$/;
const ASCII_WORD = /[a-z\d]+/g;
const UNPAID_SYMBOLS = /[❌✗✘⏳⌛☐]/;
const PAID_SYMBOLS = /[✅✓✔☑]/;
const LEGEND_LINK = /[=]|\b(?:means|significa)\b/i;

/** What a word such as "pledged" or "pending" states about a row. */
export interface Qualifier {
  type?: MoneyType;
  status?: string;
}

interface PhraseMatch<Meaning> {
  meaning: Meaning;
  /** Lower is better. */
  rank: number;
}

function indexPhrases<Meaning extends string>(
  phrasesByMeaning: Record<Meaning, string>,
): ReadonlyMap<string, PhraseMatch<Meaning>> {
  const pairs = (Object.keys(phrasesByMeaning) as Meaning[]).flatMap(meaning =>
    phrasesByMeaning[meaning].split(/,\s*/).map(phrase => ({phrase, meaning})),
  );
  return new Map(
    pairs.map(({phrase, meaning}, rank) => [phrase, {meaning, rank}]),
  );
}

const HEADER_INDEX = indexPhrases(HEADER_PHRASES);
const TYPE_INDEX = indexPhrases(TYPE_PHRASES);
const STATUS_INDEX = indexPhrases(STATUS_PHRASES);

/** Lower-case words without accents or punctuation. */
export function toKeyword(text: string): string {
  // Most cells are ASCII, and on Hermes Unicode folding costs several times more.
  if (PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase().match(ASCII_WORD)?.join(' ') ?? '';
  }
  return foldText(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

function toHeaderKeyword(header: string): string {
  return toKeyword(header.replace(/\(.*\)/, ''));
}

/** Matches the whole header or, with a worse rank, one of its words. */
export function matchHeader(
  header: string,
): PhraseMatch<ColumnMeaning> | undefined {
  const keyword = toHeaderKeyword(header);
  const [wordMatch] = keyword
    .split(' ')
    .filter(word => word.length >= MIN_PARTIAL_MATCH_LENGTH || word === 'id')
    .flatMap(word => HEADER_INDEX.get(word) ?? [])
    .sort((first, second) => first.rank - second.rank);
  return (
    HEADER_INDEX.get(keyword) ??
    (wordMatch && {...wordMatch, rank: wordMatch.rank + HEADER_INDEX.size})
  );
}

export function isExactHeader(header: string): boolean {
  return (matchHeader(header)?.rank ?? Infinity) < HEADER_INDEX.size;
}

export function isPayerHeader(header: string): boolean {
  return PAYER_HEADER.test(toKeyword(header));
}

export function isPaidAmountHeader(header: string): boolean {
  return PAID_AMOUNT_HEADER.test(toHeaderKeyword(header));
}

/** "Contribution" or "Cost": beside a column of amounts paid, it holds what is due. */
export function isShareHeader(header: string): boolean {
  return SHARE_HEADER.test(toHeaderKeyword(header));
}

export function isSurnameHeader(header: string): boolean {
  return SURNAME_HEADER.test(toKeyword(header));
}

export function matchType(text: string): keyof typeof TYPE_PHRASES | undefined {
  return TYPE_INDEX.get(toKeyword(text))?.meaning;
}

export function matchStatus(
  text: string,
): keyof typeof STATUS_PHRASES | undefined {
  if (UNPAID_SYMBOLS.test(text)) {
    return 'unpaid';
  }
  return PAID_SYMBOLS.test(text)
    ? 'paid'
    : STATUS_INDEX.get(toKeyword(text))?.meaning;
}

/** True for "✅ = paid", which implies that a line without the mark is unpaid. */
export function isCheckMarkLegend(text: string): boolean {
  return (
    PAID_SYMBOLS.test(text) &&
    LEGEND_LINK.test(text) &&
    /\b(?:paid|received|pagado)\b/i.test(text) &&
    !/\d/.test(text)
  );
}

/** True for free text such as "Paid by cheque". */
export function mentionsSettledPayment(text: string): boolean {
  return SETTLED_PAYMENT.test(toKeyword(text));
}

/** True for free text such as "will send tomorrow". */
export function mentionsUnsettledPayment(text: string): boolean {
  return UNSETTLED_PAYMENT.test(toKeyword(text));
}

export function matchMoneyType(text: string): MoneyType | undefined {
  const match = matchType(text);
  return MONEY_TYPES.find(type => type === match);
}

export function matchQualifier(text: string): Qualifier | undefined {
  if (text.length < MIN_QUALIFIER_LENGTH) {
    return undefined;
  }
  const status = matchStatus(text);
  const type = matchMoneyType(text);
  return status ? {status} : type && {type};
}

/** Only a bare heading counts: "Funeral expenses" may title a list of givers. */
export function matchSectionHeading(text: string): Qualifier | undefined {
  return matchQualifier(toKeyword(text).replace(HEADING_FILLER, ''));
}

/** Also matches "Expenses for December", which above the first row would be a title. */
export function matchInnerHeading(text: string): Qualifier | undefined {
  return (
    matchSectionHeading(text) ??
    matchSectionHeading(toKeyword(text).replace(HEADING_TOPIC, ''))
  );
}

/** Every qualifier among the words of `text`, as in "Paid via bank". */
export function listQualifiers(text: string): Qualifier[] {
  const words = toKeyword(text).split(' ');
  return words.flatMap((_word, start) =>
    Array.from({length: MAX_QUALIFIER_WORD_COUNT}, (_, offset) =>
      words.slice(start, start + offset + 1).join(' '),
    ).flatMap(phrase => matchQualifier(phrase) ?? []),
  );
}

/** Returns 1 to 12 for a month's name or abbreviation. */
export function matchMonth(word: string): number | undefined {
  const keyword = toKeyword(word);
  const index = MONTH_NAMES.findIndex(names =>
    names.some(name => name.startsWith(keyword)),
  );
  return index >= 0 && keyword.length >= MIN_PARTIAL_MATCH_LENGTH
    ? index + 1
    : undefined;
}

/** "Total" or "Closing balance", but not "Total Energies". */
export function isExactTotalLabel(text: string): boolean {
  return EXACT_TOTAL_LABEL.test(toKeyword(text));
}

/** Any label of a derived figure, such as "Total for March" or "Target". */
export function isSummaryLabel(text: string): boolean {
  return SUMMARY_LABEL.test(toKeyword(text));
}
