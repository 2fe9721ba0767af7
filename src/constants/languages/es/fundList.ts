import type {fundList as english} from '../en/fundList';
import type {Translation} from '../Translation';

export const fundList: Translation<typeof english> = {
  title: 'Tus',
  subtitle: 'fondos',
  create: 'Crear',
  join: 'Unirse',
  loading: 'Cargando tus fondos…',
  downloading: 'Descargando y comprobando un fondo…',
  downloadWaiting:
    'Se descargará un fondo cuando Tallypot conecte con el servidor.',
  emptyTitle: 'Aún no hay fondos',
  emptyMessage:
    'Crea un fondo para tu causa o únete a uno con el código de seis dígitos que te dio su organizador.',
  offlineTitle: 'No hay fondos en este teléfono',
  offlineMessage:
    'Conéctate para cargar tus fondos, crear uno o unirte a otro.',
  archived: 'Archivados',
  readOnly: 'Solo lectura',
  ofTarget: 'de {{amount}}',
  unverified: 'Total sin verificar',
  newEntries_one: '{{count}} movimiento nuevo',
  newEntries_other: '{{count}} movimientos nuevos',
  failedDrafts_one: '{{count}} movimiento rechazado',
  failedDrafts_other: '{{count}} movimientos rechazados',
  otherPerson: 'otra persona',
  unsentHeading: 'Sin registrar en {{name}}',
};
