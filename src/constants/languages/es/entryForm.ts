import type {entryForm as english} from '../en/entryForm';
import type {Translation} from '../Translation';

export const entryForm: Translation<typeof english> = {
  title: 'Nuevo',
  subtitle: 'movimiento',
  fields: {
    type: 'Tipo de movimiento',
    amount: 'Importe en {{currency}}',
    person: 'En nombre de',
    recipient: 'Destinatario',
    memo: 'Nota',
    category: 'Categoría',
    receiptNote: 'Nota del recibo',
    paidOn: 'Fecha de pago',
    pledgedOn: 'Fecha de la promesa',
  },
  showOptionalFields: {
    pledge: 'Añadir fecha',
    contribution: 'Añadir fecha de pago',
    spending: 'Añadir categoría, recibo o fecha',
  },
  amountHint: 'Tallypot solo lo registra. No mueve dinero.',
  amountPreview: 'Se registrará como {{amount}}',
  fillPledge: 'Usar la promesa abierta de {{name}}: {{amount}}',
  fillOwnPledge: 'Usar tu promesa abierta: {{amount}}',
  useCategory: 'Usar {{category}}',
  person: {
    placeholder: 'Elige a una persona',
    search: 'Busca o añade un nombre',
    you: 'Tú',
    linked: 'Se registra como {{name}}',
    openPledge: 'Promesa abierta: {{amount}}',
    nobodyHint: 'Cuenta como recaudado y no salda la promesa de nadie.',
    newGuestHint: 'Se añadirá como persona sin la app.',
    limitReached:
      'Este fondo ya tiene su límite de {{limit}} personas. Elige a alguien que ya esté.',
  },
  visibilityNote:
    'Todos en {{name}} lo verán. Se puede anular, pero nunca editar.',
  record: 'Registrar',
  recordAmount: 'Registrar {{amount}}',
  saveAndAddAnother: 'Guardar y añadir otro',
  saved: 'Guardado: {{summary}}',
  summary: {
    pledge: 'promesa de {{amount}} de {{name}}',
    contribution: '{{amount}} de {{name}}',
    nobody: '{{amount}} de nadie en concreto',
    spending: 'pago de {{amount}} a {{name}}',
  },
  duplicate: {
    title: '¿Ya está registrado?',
    message: 'Ya hay un movimiento igual del {{date}}: {{summary}}.',
    confirm: 'Registrar otra vez',
  },
  overspend: {
    title: '¿Gastar más de lo disponible?',
    message:
      'Disponible, incl. pendientes:\n{{before}}\n\nTras este gasto:\n{{after}}',
    confirm: 'Registrar igualmente',
  },
  correction: {
    title: 'Corregir',
    subtitle: 'movimiento #{{seq}}',
    explanation:
      'Cambia lo que estaba mal. Al guardar se anula el #{{seq}} y se registra este en su lugar.',
    save: 'Guardar corrección',
    missingTitle: 'Este movimiento no se puede corregir',
    missingMessage:
      'Vuelve al registro y elige una promesa, una aportación o un gasto.',
  },
  refusal: {
    archived: 'Este fondo se ha archivado y ya no se puede registrar nada.',
    role: 'Ya no eres organizador. Solo puedes registrar tus propias promesas y aportaciones.',
    'already-reversed':
      'Este movimiento ya se ha anulado o corregido. Revisa el registro.',
    'fund-full':
      'Este fondo está lleno y no admite este movimiento. Crea otro fondo para continuar.',
  },
};
