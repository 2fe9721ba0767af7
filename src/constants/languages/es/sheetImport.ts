import type {sheetImport as english} from '../en/sheetImport';
import type {Translation} from '../Translation';
import {trail} from './trail';

export const sheetImport: Translation<typeof english> = {
  title: 'Importar',
  subtitles: {
    source: 'una lista o una hoja',
    preview: 'revisa antes las filas',
    progress: 'en {{name}}',
  },
  notAllowed: {
    title: 'No puedes importar aquí',
    message: 'Solo un organizador puede importar una lista o una hoja.',
  },
  source: {
    chooseFile: 'Elegir un archivo',
    chooseFileHint: 'CSV o TSV, de una hoja de cálculo o un banco',
    pasteHeading: 'Pega desde un chat o una hoja de cálculo',
    fileHeading: 'O usa un archivo',
    list: 'Nombres e importes',
    listPlaceholder:
      'Por ejemplo:\n1. Ana - 50\n2. Beto 20 ✅\n3. Carmen promesa 30',
    listHint: 'Una persona en cada línea',
    notice: 'No se registra nada hasta que confirmes.',
    preview: 'Vista previa',
    pastedList: 'Lista pegada',
  },
  preview: {
    reading: 'Leyendo las filas…',
    saving: 'Guardando las filas…',
    overspend:
      'El fondo quedaría con {{amount}} gastados de más, contando los movimientos por sincronizar.',
    defaultType: 'Registrar las filas sin tipo como',
    dateOrder: 'La fecha {{text}} significa',
    dateOrders: {
      dayFirst: 'Primero el día',
      monthFirst: 'Primero el mes',
    },
    totals: {
      pledge_one: '{{count}} promesa',
      pledge_other: '{{count, number}} promesas',
      contribution_one: '{{count}} aportación',
      contribution_other: '{{count, number}} aportaciones',
      spending_one: '{{count}} gasto',
      spending_other: '{{count, number}} gastos',
    },
    sections: {
      columns_one: '{{count}} columna',
      columns_other: '{{count}} columnas',
      people_one: 'Se añadirá {{count}} persona',
      people_other: 'Se añadirán {{count, number}} personas',
      imported_one: '{{count}} fila ya importada',
      imported_other: '{{count, number}} filas ya importadas',
      skipped_one: '{{count}} fila omitida',
      skipped_other: '{{count, number}} filas omitidas',
    },
    sectionHints: {
      columns_one: 'Revisa o cambia qué significa',
      columns_other: 'Revisa o cambia qué significa cada una',
      people_one: 'Como persona sin la app',
      people_other: 'Como personas sin la app',
      imported_one: 'No se añadirá otra vez',
      imported_other: 'No se añadirán otra vez',
      skipped_one: 'No se registrará',
      skipped_other: 'No se registrarán',
    },
    column: 'Columna {{number}}',
    columnQuestion: '¿Qué contiene «{{name}}»?',
    line: 'Línea {{line}}',
    newPerson: 'Persona nueva',
    allRows: 'Filas que se registrarán',
    selectedCount: 'Marcadas: {{selected}} de {{total}}',
    nothingNew:
      'Estas filas ya están en el fondo, así que no hay nada que añadir.',
    import_one: 'Importar {{count}} movimiento',
    import_other: 'Importar {{count, number}} movimientos',
    confirmTitle_one: '¿Registrar {{count}} movimiento?',
    confirmTitle_other: '¿Registrar {{count, number}} movimientos?',
    confirmMessage:
      'Todos en {{name}} verán lo que importes. Los movimientos se pueden anular uno a uno, pero nunca editar ni borrar.',
  },
  meanings: {
    name: 'Nombre',
    amount: 'Importe',
    date: 'Fecha',
    type: 'Tipo',
    memo: 'Nota',
    pledge: 'Importe prometido',
    contribution: 'Importe recaudado',
    spending: 'Importe gastado',
    recipient: 'Destinatario',
    category: 'Categoría',
    receiptNote: 'Nota del recibo',
    currency: 'Moneda',
    status: 'Pagado o no',
    entryId: 'ID del movimiento',
    personId: 'ID de la persona',
    ignored: 'No se importa',
  },
  progress: {
    sending: {
      title: 'Registrando…',
      message:
        'Puedes salir de esta pantalla. El resto se seguirá sincronizando.',
    },
    waiting: {
      title: 'Guardado en este teléfono',
      message:
        'Los movimientos se sincronizarán en cuanto Tallypot conecte con el servidor.',
    },
    complete: {
      title: 'Importación completada',
      message: 'Todos en el fondo ya pueden ver estos movimientos.',
    },
    failed: {
      title_one: '{{count}} fila no se registró',
      title_other: '{{count, number}} filas no se registraron',
      message:
        'Una fila que falla se queda en este teléfono, con su motivo, hasta que la elimines.',
    },
    recordedCount: 'Registrados: {{recorded}} de {{total}}',
    openTrail: 'Ver el registro',
  },
  problems: {
    empty: 'No hay nada que importar. Pega una lista o elige otro archivo.',
    undecodable:
      'No se puede leer el texto de este archivo. En tu hoja de cálculo, guárdalo como CSV UTF-8 y vuelve a intentarlo.',
    tooLarge:
      'Ocupa más de {{sheetMegabytes}} MB. Divídelo e importa cada parte.',
    tooManyRows:
      'Tiene más de {{sheetRows, number}} filas. Divídelo e importa cada parte.',
    malformedQuotes:
      'La línea {{line}} tiene comillas sueltas o sin cerrar. Quítalas y vuelve a intentarlo.',
    noAmountColumn:
      'No está claro qué columna tiene los importes. Elígela o titúlala «Importe».',
    ambiguousDates:
      'La fecha {{text}} de la línea {{line}} se puede leer de dos formas. ¿Va primero el día o el mes?',
    noRows:
      'No se puede importar ninguna fila. Cada una necesita un nombre y un importe, como «Piso 1 - 50».',
    tooManyPeople:
      'Un fondo admite hasta {{peoplePerFund, number}} personas. Desmarca algunas filas con nombres nuevos.',
    fundFull:
      'En el fondo no caben todas estas filas. Desmarca algunas o crea otro fondo.',
  },
  skipReasons: {
    heading: 'Un título o encabezado',
    total: 'Un total, un saldo o un objetivo',
    paymentDetails: 'Datos de pago, que nunca se guardan',
    outsideList:
      'No es parte de la lista. Ponle un número o una viñeta para incluirla.',
    otherTable: 'Es parte de otra tabla. Impórtala por separado.',
    extraCells:
      'Hay más celdas que columnas. Pon entre comillas el valor que contiene el separador.',
    noAmount: 'No se encontró un importe',
    invalidAmount: 'El importe no es un número',
    ambiguousAmount:
      'Más de un número podría ser el importe. Escríbelo como «Local 14 - 500».',
    ambiguousSign:
      'Lleva un signo menos, pero quizá no sea un gasto. Quítalo o marca la fila como gasto.',
    ambiguousUnit:
      'La palabra que sigue al número puede cambiar el importe. Escribe el importe completo y pon las notas entre paréntesis.',
    ambiguousHeading:
      'El encabezado de arriba no aclara el tipo. Cámbialo por «Aportaciones», «Promesas» o «Gastos».',
    tooManyDecimals:
      'Demasiados decimales para esta moneda. Si son miles, quita el separador.',
    amountTooLarge: 'El importe es demasiado grande',
    otherCurrency: 'No está en la moneda de este fondo',
    unknownType: 'El tipo no es promesa, aportación ni gasto',
    unknownStatus:
      'No queda claro si se pagó. Márcalo como «pagado» o «prometido».',
    notPaid: 'No figura como pagado',
    reversed: 'Anulado, así que no suma en los totales',
    invalidDate: 'No se puede leer la fecha',
    missingName: 'Sin nombre',
    ambiguousName:
      'Varias personas se llaman así. Cambia el nombre de una o añade este movimiento a mano.',
    nameTooLong: 'El nombre tiene más de {{displayName}} caracteres',
    recipientTooLong: 'El destinatario tiene más de {{recipient}} caracteres',
    memoTooLong: 'La nota tiene más de {{memo}} caracteres',
    categoryTooLong: 'La categoría tiene más de {{category}} caracteres',
    receiptNoteTooLong:
      'La nota del recibo tiene más de {{receiptNote}} caracteres',
  },
  csv: {
    columns: {
      seq: 'Número',
      date: 'Fecha',
      type: 'Tipo',
      name: 'Nombre',
      pledge: 'Prometido',
      contribution: 'Recaudado',
      spending: 'Gastado',
      balance: 'Saldo',
      currency: 'Moneda',
      memo: 'Concepto',
      category: 'Categoría',
      receiptNote: 'Nota del recibo',
      status: 'Estado',
      reversesSeq: 'Anula',
      actor: 'Registrado por',
      entryId: 'ID del movimiento',
      personId: 'ID de la persona',
    },
    types: trail.types,
    reversed: 'Anulado',
  },
};
