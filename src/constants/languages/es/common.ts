import type {common as english} from '../en/common';
import type {Translation} from '../Translation';

export const common: Translation<typeof english> = {
  addEntry: 'Añadir movimiento',
  addNamed: 'Añadir «{{name}}»',
  back: 'Atrás',
  cancel: 'Cancelar',
  clearField: 'Borrar {{label}}',
  clearSearch: 'Borrar búsqueda',
  close: 'Cerrar',
  confirm: 'Confirmar',
  continue: 'Continuar',
  copied: 'Copiado',
  copy: 'Copiar',
  daysLeft_one: 'Queda {{count}} día',
  daysLeft_other: 'Quedan {{count}} días',
  deadlinePassed: 'Plazo vencido',
  deadlineToday: 'Termina hoy',
  done: 'Listo',
  loading: 'Cargando…',
  noMatches:
    'No hay coincidencias. Revisa la ortografía o prueba con menos letras.',
  openMenu: 'Abrir menú',
  retry: 'Reintentar',
  save: 'Guardar',
  search: 'Buscar',
  select: 'Elegir',
  selectDate: 'Elegir una fecha',
  share: 'Compartir',
  today: 'Hoy',
  yesterday: 'Ayer',
  calendar: {
    previousYear: 'Año anterior',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    nextYear: 'Año siguiente',
  },
  integrityStatus: {
    verified: 'Verificado',
    pending: 'Por sincronizar',
    broken: 'Alterado',
  },
};
