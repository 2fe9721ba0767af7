import type {person as english} from '../en/person';
import type {Translation} from '../Translation';

export const person: Translation<typeof english> = {
  record: 'Registrar en su nombre',
  recordOwn: 'Registrar en tu nombre',
  formerNames_one: 'Nombre anterior',
  formerNames_other: 'Nombres anteriores',
  linkedName: 'Nombre vinculado, incluido en estos totales',
  linkedTo:
    'Nombre vinculado a {{name}}. Estos movimientos cuentan en sus totales.',
  balanceHint: 'Bajo cada importe está el saldo de todo el fondo.',
  emptyTitle: 'Aún no hay movimientos',
  emptyMessage: 'Aquí aparecerán las promesas y aportaciones de {{name}}.',
  reminder: {
    title: 'Enviar un recordatorio',
    hint: 'Un mensaje privado sobre lo que falta: {{amount}}',
    message:
      'Hola, {{name}}: gracias por prometer {{pledged}} para «{{fundName}}». Solo quería recordarte que queda por aportar {{outstanding}}.',
    deadline: 'Nos gustaría tenerlo todo para el {{date}}.',
    closing: 'Si ya lo has entregado, avísame, por favor. ¡Gracias!',
  },
  promote: {
    title: 'Nombrar organizador',
    hint: 'Podrá gestionar el fondo',
    question: '¿Nombrar organizador a {{name}}?',
    message:
      'Podrá registrar en nombre de cualquiera, anular movimientos, cambiar las condiciones, archivar el fondo y quitar miembros, también a ti.',
    confirm: 'Nombrar',
    success: '{{name}} ya es organizador',
  },
  remove: {
    title: 'Quitar del fondo',
    hint: 'Sus movimientos siguen en el registro',
    question: '¿Quitar a {{name}}?',
    message:
      'Perderá el acceso a este fondo; sus movimientos y totales se conservan. El código de invitación cambia y el anterior deja de servir para todos.',
    confirm: 'Quitar',
    success: 'Has quitado a {{name}}. El código de invitación ha cambiado.',
  },
  rename: {
    title: 'Cambiar el nombre',
    hint: 'El nombre anterior sigue visible',
    field: 'Nombre',
  },
  link: {
    title: 'Vincular a un miembro o duplicado',
    hint: 'Si se unió después o aparece dos veces',
    pickerTitle: '¿Quién es {{name}}?',
    question: '¿Vincular a {{name}} con {{targetName}}?',
    message:
      'Sus totales se suman a nombre de {{targetName}}. Ningún movimiento cambia y puedes desvincularlos después.',
    confirm: 'Vincular',
  },
  unlink: {
    title: 'Desvincular',
    hint: 'Volver a contar este nombre por separado',
    question: '¿Desvincular a {{name}}?',
    message:
      '{{name}} vuelve a tener sus propios totales. Ningún movimiento cambia.',
    confirm: 'Desvincular',
    success: '{{name}} vuelve a tener sus propios totales',
  },
};
