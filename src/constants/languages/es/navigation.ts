import type {navigation as english} from '../en/navigation';
import type {Translation} from '../Translation';

export const navigation: Translation<typeof english> = {
  tabs: {
    Dashboard: 'Resumen',
    Trail: 'Registro',
    Members: 'Miembros',
    FundSettings: 'Ajustes',
  },
  appName: 'Tallypot',
  drawer: {
    allFunds: 'Todos los fondos',
    profile: 'Perfil',
    current: 'Actual',
    close: 'Cerrar menú',
  },
  backToFunds: 'Volver a tus fondos',
  formerMember: 'Antiguo miembro',
  offline: 'Sin conexión. Lo que registres se sincronizará después.',
  connectionRequired: 'Sin conexión. La necesitas para este paso.',
  broken: 'Alterado: se modificó el registro. Mira qué cambió.',
  statusChanged: '{{name}}: {{status}}',
  discard: {
    title: '¿Descartar lo que has escrito?',
    message: 'No se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  fundUnavailable: {
    title: 'Fondo',
    loading: 'Descargando y comprobando el registro…',
    removedTitle: 'Ya no estás en este fondo',
    removedMessage:
      'Tus movimientos siguen en su registro. Puedes volver con un código de invitación vigente.',
    formClosed:
      'El formulario tuvo que cerrarse. Lo que no habías guardado no se registró.',
    unsent_one:
      '{{count}} movimiento no se sincronizó a tiempo. Lo verás junto a tus fondos.',
    unsent_other:
      '{{count}} movimientos no se sincronizaron a tiempo. Los verás junto a tus fondos.',
    missingTitle: 'Este fondo no está disponible',
    missingMessage: 'El servidor no tiene ese fondo para tu cuenta.',
    waitingTitle: 'Este fondo aún no está en tu teléfono',
    waitingMessage: 'Se descargará en cuanto Tallypot conecte con el servidor.',
  },
};
