import type {join as english} from '../en/join';
import type {Translation} from '../Translation';

export const join: Translation<typeof english> = {
  title: 'Unirse',
  subtitle: 'a un fondo',
  codeHint: 'Pide el código de seis dígitos a alguien del fondo.',
  find: 'Buscar fondo',
  notice:
    'Todos los miembros verán tu nombre y lo que registres, pero nunca tu correo.',
  refusals: {
    'not-found': {
      title: 'Código no encontrado',
      message: 'Revisa los dígitos o pide el código actual del fondo.',
    },
    'already-member': {
      title: 'Ya eres miembro',
      message: 'Encontrarás este fondo en tu lista.',
    },
    archived: {
      title: 'Fondo archivado',
      message: 'Ya no admite miembros. Pide un extracto a su organizador.',
    },
  },
};
