import type {errors as english} from '../en/errors';
import type {Translation} from '../Translation';

export const errors: Translation<typeof english> = {
  unexpected:
    'No ha funcionado y no se ha guardado ni enviado nada. Comprueba que el teléfono tiene espacio libre e inténtalo de nuevo.',
  slowServer:
    'El servidor no responde. Revisa tu conexión; Tallypot seguirá intentándolo.',
  retryInMinutes_one:
    'Demasiados intentos. Vuelve a intentarlo en {{count}} minuto.',
  retryInMinutes_other:
    'Demasiados intentos. Vuelve a intentarlo en {{count}} minutos.',
  retryInHours_one:
    'Demasiados intentos. Vuelve a intentarlo en {{count}} hora.',
  retryInHours_other:
    'Demasiados intentos. Vuelve a intentarlo en {{count}} horas.',
  crash: {
    title: 'Algo ha fallado',
    message:
      'Esta pantalla ha dejado de funcionar. Todo lo que guardaste está a salvo.',
  },
  request: {
    offline: 'Necesitas conexión para esto. Conéctate e inténtalo de nuevo.',
    unreachable:
      'Tallypot no ha podido conectar con el servidor. Revisa la conexión e inténtalo de nuevo.',
    unauthenticated:
      'Tu sesión ha terminado. Cierra la sesión y vuelve a entrar.',
    invalid:
      'El servidor no ha aceptado estos datos. Revísalos, y también la fecha del teléfono.',
    'permission-denied': 'Tu rol en este fondo no permite hacer esto.',
    'not-found': 'Ese fondo o miembro ya no existe.',
    'already-member': 'Ya eres miembro',
    archived: 'Fondo archivado',
    'resource-exhausted':
      'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
    'wrong-code':
      'El código no es correcto. Revisa el correo e inténtalo de nuevo.',
    'expired-code': 'El código ha caducado. Pide uno nuevo.',
    'too-many-attempts': 'Demasiados códigos incorrectos. Pide uno nuevo.',
    'mail-failed':
      'No hemos podido enviar el correo. Revisa la dirección e inténtalo de nuevo.',
    'last-organizer':
      'Un fondo necesita un organizador. Nombra antes a otra persona o archiva el fondo.',
    'fund-full': 'Este fondo está lleno. Crea uno nuevo para continuar.',
    'too-many-funds':
      'Estás en demasiados fondos activos. Sal de uno o archívalo primero.',
  },
};
