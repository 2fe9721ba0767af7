import type {dashboard as english} from '../en/dashboard';
import type {Translation} from '../Translation';

export const dashboard: Translation<typeof english> = {
  archived: 'Archivado',
  archivedNotice:
    'Este fondo está archivado. Puedes leer y exportar su registro, pero no añadir nada.',
  deadlineDate: 'Venció el {{date}}',
  unverified: 'Estos totales no están verificados',
  unverifiedTotal: 'Sin verificar',
  overspent: 'Gastado de más',
  failedDrafts_one: 'No se pudo registrar {{count}} movimiento.',
  failedDrafts_other: 'No se pudieron registrar {{count}} movimientos.',
  reviewFailedDrafts: 'Ver por qué',
  collectedCaption: 'recaudado',
  progress: '{{percent}} del objetivo recaudado',
  progressLabel: 'Avance hacia el objetivo',
  aboveTarget: '{{amount}} por encima del objetivo',
  targetReached: 'Objetivo alcanzado',
  add: {
    pledge: 'Añadir promesa',
    contribution: 'Añadir aportación',
    spending: 'Añadir gasto',
  },
  totals: {
    collected: 'Recaudado',
    remaining: 'Disponible',
    target: 'Objetivo',
    spent: 'Gastado',
    pledged: 'Prometido',
    outstanding: 'Promesas por aportar',
    stillToRaise: 'Por recaudar',
  },
  includingPending: '{{amount}} incl. pendientes',
  loadingCharts: 'Dibujando los gráficos…',
  history: {
    title: 'Evolución de lo recaudado',
    target: 'Objetivo: {{amount}}',
    empty:
      'Aún no se ha recaudado nada. El gráfico empieza con la primera aportación.',
    summary:
      'Recaudado: {{collected}} de {{target}} entre el {{firstDate}} y el {{lastDate}}.',
    singleDateSummary:
      'Recaudado: {{collected}} de {{target}} el {{firstDate}}.',
  },
  categories: {
    title: 'Gastos por categoría',
    empty: 'Aún no hay gastos. Aquí se mostrarán por categoría.',
    summary:
      'Gastado: {{spent}}. La mayor parte es {{category}}, con un {{percent}}.',
    uncategorized: 'Sin categoría',
    more: '{{count}} categorías más',
  },
  about: 'Sobre este fondo',
};
