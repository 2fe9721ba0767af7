import type {reports as english} from '../en/reports';
import type {Translation} from '../Translation';

export const reports: Translation<typeof english> = {
  screen: {
    title: 'Compartir',
    subtitle: 'o exportar',
    files: 'Archivos',
    update: 'Resumen para el chat del grupo',
    shareUpdate: 'Enviar resumen',
    preparing: 'Preparando…',
    omittedDrafts_one:
      '{{count}} movimiento aún no se ha sincronizado, así que no figura en los archivos ni en el resumen.',
    omittedDrafts_other:
      '{{count, number}} movimientos aún no se han sincronizado, así que no figuran en los archivos ni en el resumen.',
  },
  files: {
    statement: {
      title: 'Extracto (PDF)',
      hint: 'Las cuentas completas, para imprimir y firmar',
      fileName: 'extracto',
    },
    csv: {
      title: 'Hoja de cálculo (CSV)',
      hint: 'Una fila por movimiento',
      fileName: 'movimientos',
    },
    record: {
      title: 'Archivo del registro',
      hint: 'Permite a cualquiera comprobar que nada se alteró',
      fileName: 'registro',
    },
    verifiedRecord: {
      title: 'Última copia verificada',
      hint: 'El registro tal como lo vio este teléfono antes del cambio',
      fileName: 'copia-verificada',
    },
  },
  brokenWarning:
    'Alterado: el registro de este fondo fue modificado. Estas cifras no están verificadas.',
  verifiedCopyWarning:
    'Alterado: el registro de este fondo fue modificado. Este archivo es la última copia que verificó un teléfono y pueden faltarle movimientos posteriores.',
  statuses: {
    verified: 'Verificado',
    pending: 'Aún sin verificar',
    broken: 'Alterado',
  },
  entryCount_one: '{{count}} movimiento',
  entryCount_other: '{{count, number}} movimientos',
  progress: '{{collected}} de {{target}}',
  totals: 'Totales',
  otherIncome: 'Otros ingresos',
  update: {
    givers: 'Aportaciones',
    spending: 'Gastos',
    earlierGivers: 'Total de las primeras {{count, number}} personas',
    earlierSpending: 'Total de los primeros {{count, number}} pagos',
  },
  statement: {
    subtitle: 'Extracto de Tallypot a {{date}}',
    people: 'Personas',
    name: 'Nombre',
    total: 'Total',
    noSpending: 'No hubo gastos',
    trail: 'Registro de movimientos',
    date: 'Fecha',
    entry: 'Movimiento',
    balance: 'Saldo',
    recordedBy: 'registrado por {{name}}',
    reversedBy: 'anulado por el #{{seq}}',
    integrity: 'Integridad',
    status: 'Estado',
    headHash: 'Último hash',
    signatures: 'Firmas',
    preparedBy: 'Preparado por',
    checkedBy: 'Revisado por',
    signature: 'Firma',
  },
};
