import type {settings as english} from '../en/settings';
import type {Translation} from '../Translation';

export const settings: Translation<typeof english> = {
  title: 'Ajustes',
  subtitle: 'del fondo',
  needsConnection: 'Necesita conexión',
  waitingForDrafts_one:
    'Disponible cuando se sincronice tu movimiento pendiente',
  waitingForDrafts_other:
    'Disponible cuando se sincronicen tus {{count}} movimientos pendientes',
  lastOrganizer:
    'Eres el único organizador. Nombra antes organizador a otro miembro.',
  terms: {
    heading: 'Condiciones',
    noDescription: 'Ninguna',
    pending: 'Pendiente: {{value}}',
    edit: 'Cambiar fecha o condiciones',
    editHint: 'Todos ven el cambio en el registro',
  },
  record: {
    heading: 'Personas y registro',
    invite: 'Invitar a más personas',
    inviteHint: 'Comparte el código de seis dígitos',
    integrity: 'Informe de integridad',
    integrityHint: 'Comprueba que nada se ha alterado',
    export: 'Compartir o exportar',
    exportHint: 'Un resumen, un extracto o una hoja de cálculo',
    import: 'Importar',
    importHint: 'Desde una hoja de cálculo o una lista de chat',
  },
  roleHeading: {organizer: 'Eres organizador', member: 'Eres miembro'},
  stepDown: {
    title: 'Dejar de ser organizador',
    hint: 'Sigues en el fondo como miembro',
    question: '¿Dejar de ser organizador?',
    message:
      'Solo podrás registrar tus propias promesas y aportaciones. Solo otro organizador podrá devolverte el cargo.',
    confirm: 'Dejar el cargo',
    success: 'Ahora eres miembro de {{name}}',
  },
  leave: {
    title: 'Salir del fondo',
    hint: 'Tus movimientos siguen en el registro',
    question: '¿Salir de {{name}}?',
    message:
      'Dejarás de ver este fondo. Tus movimientos siguen en su registro y necesitarás un código de invitación vigente para volver.',
    unsentWarning_one:
      'Hay {{count}} movimiento sin sincronizar en este teléfono. Si sales ahora, no se registrará.',
    unsentWarning_other:
      'Hay {{count}} movimientos sin sincronizar en este teléfono. Si sales ahora, no se registrarán.',
    confirm: 'Salir',
    success: 'Has salido de {{name}}',
  },
  archive: {
    title: 'Archivar el fondo',
    hint: 'Queda en solo lectura para todos',
    question: '¿Archivar {{name}}?',
    message:
      'No se puede deshacer. Todos podrán leer y exportar el registro, pero nadie podrá añadir nada ni unirse. Los movimientos que esperen en los teléfonos de otros miembros no se registrarán.',
    confirm: 'Archivar',
    success: 'Has archivado {{name}}',
  },
};
