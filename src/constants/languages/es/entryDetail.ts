import type {entryDetail as english} from '../en/entryDetail';
import type {Translation} from '../Translation';

export const entryDetail: Translation<typeof english> = {
  title: 'Movimiento #{{seq}}',
  subtitle: 'detalles',
  missingTitle: 'Este movimiento ya no está en el registro',
  missingMessage: 'Toca el aviso de arriba para ver qué cambió.',
  fields: {
    fundId: 'ID del fondo',
    seq: 'Número',
    type: 'Tipo',
    amountMinor: 'Importe',
    memberId: 'De',
    actorId: 'Registrado por',
    recipient: 'Destinatario',
    receiptNote: 'Nota del recibo',
    memo: 'Nota',
    reversesSeq: 'Anula',
    payload: 'Detalles',
    createdAt: 'Registrado',
    committedAt: 'Sincronizado',
    prevHash: 'Hash anterior',
    hash: 'Hash propio',
  },
  category: 'Categoría',
  paidOn: 'Fecha de pago',
  newDescription: 'Nueva descripción',
  hashes: 'Hashes',
  recomputedHash: 'Hash recalculado',
  match: 'Coincide',
  mismatch: 'No coincide',
  hashExplanation:
    'Un hash es un código que se calcula a partir de este movimiento y del anterior. Este teléfono acaba de calcularlo de nuevo: cualquier cambio en el movimiento da un código distinto.',
  relations: {
    original: 'Movimiento original #{{seq}}',
    reversal: 'Anulado por el #{{seq}}',
    correction: 'Corrección en el #{{seq}}',
  },
  reversalState: {
    pending: 'Anulación pendiente',
    reversed: 'Anulado',
  },
  correct: 'Corregir',
  reverse: 'Anular',
  reverseTitle: '¿Anular el movimiento #{{seq}}?',
  reverseMessage:
    'Un nuevo movimiento quitará sus {{amount}} de los totales. Ambos quedan en el registro y no se puede deshacer.',
  reason: 'Motivo',
  reasonHint: 'Lo verán todos en el fondo.',
  reverseConfirm: 'Registrar anulación',
  reversalSaved: 'Anulación guardada',
};
