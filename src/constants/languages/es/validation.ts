import type {validation as english} from '../en/validation';
import type {Translation} from '../Translation';

export const validation: Translation<typeof english> = {
  email: 'Escribe una dirección de correo, como nombre@example.com.',
  code: 'Escribe los seis dígitos.',
  displayName: 'Escribe un nombre de hasta {{displayName}} caracteres.',
  fundName: 'Escribe un nombre de {{minFundName}} a {{fundName}} caracteres.',
  description: 'Usa {{description}} caracteres como máximo.',
  currency: 'Elige una moneda.',
  date: 'Elige una fecha.',
  deadline: 'Elige una fecha posterior a hoy.',
  person: 'Elige de quién es.',
  recipient: 'Indica a quién se pagó, en {{recipient}} caracteres como máximo.',
  receiptNote: 'Usa {{receiptNote}} caracteres como máximo.',
  memo: 'Usa {{memo}} caracteres como máximo.',
  category: 'Usa {{category}} caracteres como máximo.',
  empty: 'Escribe un importe.',
  notANumber: 'Eso no es un importe. Usa dígitos y un solo separador decimal.',
  notPositive: 'El importe debe ser mayor que cero.',
  tooManyDecimals: 'Son demasiados decimales para este importe.',
  otherCurrency:
    'Esa es otra moneda. Escribe el importe en la moneda del fondo.',
  tooLarge: 'El importe es demasiado grande.',
};
