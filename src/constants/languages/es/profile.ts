import type {profile as english} from '../en/profile';
import type {Translation} from '../Translation';

export const profile: Translation<typeof english> = {
  title: 'Tu',
  subtitle: 'perfil',
  displayName: 'Tu nombre',
  displayNameHint:
    'Los miembros de tus fondos ven este nombre, nunca tu correo.',
  saveName: 'Guardar nombre',
  nameSaved: 'Nombre guardado',
  language: 'Idioma',
  deviceLanguage: 'Dispositivo',
  account: 'Cuenta',
  privacyPolicy: {
    action: 'Política de privacidad',
    failed: 'No se abrió el navegador. Puedes leerla en {{url}}',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Para volver a entrar necesitarás conexión y un código nuevo.',
    unsent_one:
      'Hay {{count}} movimiento sin sincronizar. Se queda en este teléfono hasta que vuelvas a entrar con la misma cuenta.',
    unsent_other:
      'Hay {{count}} movimientos sin sincronizar. Se quedan en este teléfono hasta que vuelvas a entrar con la misma cuenta.',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Se borrarán tu acceso, tu correo y tu nombre, y no se puede deshacer. Tus movimientos seguirán en cada fondo como «Antiguo miembro». Sus notas también, con los nombres que contengan.',
    unsent_one:
      'En este teléfono hay {{count}} movimiento sin sincronizar que se perderá.',
    unsent_other:
      'En este teléfono hay {{count}} movimientos sin sincronizar que se perderán.',
    inProgress: 'Eliminando tu cuenta…',
    done: 'Tu cuenta se ha eliminado',
    blockedTitle: 'Antes, traspasa tus fondos',
    blockedMessage_one:
      'Eres el único organizador de este fondo. Nombra a otro organizador o archívalo antes de eliminar tu cuenta.',
    blockedMessage_other:
      'Eres el único organizador de estos fondos. En cada uno, nombra a otro organizador o archívalo antes de eliminar tu cuenta.',
  },
};
