import type {members as english} from '../en/members';
import type {Translation} from '../Translation';

export const members: Translation<typeof english> = {
  title: 'Miembros',
  subtitle: 'y sus totales',
  aloneMessage:
    'Por ahora solo estás tú. Invita a los demás o registra en nombre de personas sin la app.',
  search: 'Buscar personas',
  noMatchesTitle: 'No aparece nadie',
  order: {label: 'Ordenar', name: 'Por nombre', outstanding: 'Quién debe'},
  groups: {
    everyone_one: '{{number}} persona',
    everyone_other: '{{number}} personas',
    owing_one: '{{number}} persona aún debe',
    owing_other: '{{number}} personas aún deben',
    settled_one: '{{number}} persona no debe nada',
    settled_other: '{{number}} personas no deben nada',
  },
  kinds: {
    organizer: 'Organizador',
    member: 'Miembro',
    guest: 'Sin la app',
    removed: 'Ya no está en el fondo',
  },
  ownName: '{{name}} (tú)',
  linkedNames: 'También {{names}}',
  nobody: 'Nadie en concreto',
  nobodyHint: 'Una venta, un donativo anónimo, un saldo inicial',
  totals: {
    pledged: 'Prometido',
    collected: 'Recaudado',
    outstanding: 'Por aportar',
  },
  amounts: {
    pledged: 'Prometió {{amount}}',
    collected: 'Recaudado {{amount}}',
    outstanding: 'Debe {{amount}}',
  },
  amountWithPending: '{{amount}}\nincl. pendientes',
  amountsWithPending: 'Incl. pendientes: {{amounts}}',
};
