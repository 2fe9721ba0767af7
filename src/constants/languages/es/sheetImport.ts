import type {sheetImport as english} from '../en/sheetImport';
import type {Translation} from '../Translation';

export const sheetImport: Translation<typeof english> = {
  problems: {
    empty: 'No hay nada que importar. Pega una lista o elige otro archivo.',
    undecodable:
      'No se puede leer el texto de este archivo. En tu hoja de cálculo, guárdalo como CSV UTF-8 y vuelve a intentarlo.',
    tooLarge: 'Ocupa más de 2 MB. Divídelo e importa cada parte.',
    tooManyRows: 'Tiene más de 5000 filas. Divídelo e importa cada parte.',
    malformedQuotes:
      'La línea {{line}} tiene comillas sueltas o sin cerrar. Quítalas y vuelve a intentarlo.',
    noAmountColumn:
      'No se encontró una columna de importes. Elige cuál los contiene o titúlala «Importe».',
    ambiguousDates:
      'La fecha {{text}} de la línea {{line}} se puede leer de dos formas. ¿Va primero el día o el mes?',
    noRows:
      'No se puede importar ninguna fila. Cada una necesita un nombre y un importe, como «Piso 1 - 50».',
    tooManyPeople:
      'Un fondo admite hasta 1000 personas. Desmarca algunas filas con nombres nuevos.',
    fundFull:
      'En el fondo no caben todas estas filas. Desmarca algunas o crea otro fondo.',
  },
  skipReasons: {
    heading: 'Un título o encabezado',
    total: 'Un total, un saldo o una meta',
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
    tooManyDecimals:
      'Demasiados decimales para esta moneda. Si son miles, quita el separador.',
    amountTooLarge: 'El importe es demasiado grande',
    otherCurrency: 'No está en la moneda de este fondo',
    unknownType: 'El tipo no es promesa, aportación ni gasto',
    notPaid: 'No figura como pagado',
    reversed: 'Anulado, así que no suma en los totales',
    invalidDate: 'No se puede leer la fecha',
    missingName: 'Sin nombre',
    ambiguousName:
      'Varias personas se llaman así. Cambia el nombre de una o añade este movimiento a mano.',
    nameTooLong: 'El nombre tiene más de 40 caracteres',
    recipientTooLong: 'El destinatario tiene más de 80 caracteres',
    memoTooLong: 'El concepto tiene más de 140 caracteres',
    categoryTooLong: 'La categoría tiene más de 40 caracteres',
    receiptNoteTooLong: 'La nota del recibo tiene más de 280 caracteres',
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
    types: {
      pledge: 'Promesa',
      contribution: 'Aportación',
      spending: 'Gasto',
      reversal: 'Anulación',
      settings: 'Ajustes',
    },
    reversed: 'Anulado',
  },
};
