import type {signIn as english} from '../en/signIn';
import type {Translation} from '../Translation';

export const signIn: Translation<typeof english> = {
  tagline: 'Un registro compartido del fondo de tu grupo',
  benefits: {
    shared: 'Todos ven las mismas promesas, aportaciones y gastos.',
    tamperEvident: 'Si un movimiento pasado cambia, se avisa a todo el grupo.',
    noMoney: 'Tallypot nunca guarda ni mueve dinero.',
  },
  inviteWaiting: 'Entra para ver el fondo al que te han invitado.',
  emailLabel: 'Correo electrónico',
  emailHint: 'Recibirás un código para entrar o crear tu cuenta.',
  sendCode: 'Enviar código',
  haveCode: 'Ya tengo un código',
  code: {
    title: 'Revisa',
    subtitle: 'tu correo',
    instructions: 'Escribe el código de seis dígitos enviado a',
    label: 'Código de acceso',
    hint: '¿No lo encuentras? Mira en el correo no deseado.',
    submit: 'Entrar',
    resend: 'Reenviar código',
    resendIn: 'Reenviar código en {{seconds}} s',
    resent: 'Te hemos enviado un código nuevo',
    changeAddress: 'Cambiar de correo',
  },
  name: {
    title: 'Hola',
    subtitle: '¿Cómo te llamas?',
    loading: 'Cargando tu cuenta…',
    offlineTitle: 'Sin conexión',
    offlineMessage: 'Tu cuenta se cargará en cuanto vuelvas a conectarte.',
  },
};
