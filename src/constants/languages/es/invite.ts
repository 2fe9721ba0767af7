import type {invite as english} from '../en/invite';
import type {Translation} from '../Translation';

export const invite: Translation<typeof english> = {
  title: 'Invitar',
  subtitle: 'a {{name}}',
  code: 'Código de invitación',
  qrCode: 'Código QR del enlace de invitación',
  notice:
    'Cualquiera con este código puede unirse y ver todo el registro. Dáselo solo a personas que conozcas.',
  message:
    'Únete a «{{name}}» en Tallypot: {{link}}\n\nO abre Tallypot, toca Unirse y escribe el código {{code}}.',
  regenerate: {
    action: 'Generar otro código',
    title: '¿Cambiar el código de invitación?',
    message:
      'El código, el enlace y el QR actuales dejarán de funcionar. Quienes ya se unieron siguen en el fondo.',
    confirm: 'Generar otro',
    done: 'Código nuevo listo. El anterior ya no funciona.',
  },
  archivedMessage:
    'Nadie puede unirse a un fondo archivado, así que su código ya no funciona.',
};
