import type {reminders as english} from '../en/reminders';
import type {Translation} from '../Translation';

export const reminders: Translation<typeof english> = {
  title: 'Recordatorios de la fecha límite',
  daysBefore_one: '{{count}} día antes',
  daysBefore_other: '{{count}} días antes',
  onTheDay: 'El mismo día',
  passed: 'Ya pasó para esta fecha límite',
  blocked: 'No aparecerá hasta que permitas las notificaciones',
  notificationsOff: 'Notificaciones desactivadas: abrir ajustes',
  notification: {
    today: 'La fecha límite es hoy.',
    upcoming_one: 'La fecha límite es mañana.',
    upcoming_other: 'Faltan {{count}} días para la fecha límite.',
  },
};
