import type {createFund as english} from '../en/createFund';
import type {Translation} from '../Translation';

export const createFund: Translation<typeof english> = {
  title: 'Nuevo',
  subtitle: 'fondo',
  submit: 'Crear fondo',
  fields: {
    name: 'Nombre del fondo',
    description: 'Descripción (opcional)',
    descriptionPlaceholder: '¿Para qué es el dinero?',
    currency: 'Moneda',
    currencyHint: 'No se puede cambiar tras crear el fondo.',
    currencySearch: 'Buscar por nombre o código',
    target: 'Importe objetivo',
    parsedTarget: 'El objetivo será {{amount}}',
    deadline: 'Fecha límite',
  },
  secondFund: {
    title: '¿Crear un segundo fondo?',
    message:
      'Tu intento anterior sí funcionó: «{{name}}» ya está en tus fondos. Puedes cambiar sus datos en sus ajustes.',
    confirm: 'Crear otro',
  },
  edit: {
    title: 'Editar',
    submit: 'Guardar cambios',
    notice: 'Todos los miembros verán este cambio en el registro.',
    saved: 'Cambios guardados',
    organizersOnly: 'Solo un organizador puede cambiar estos datos.',
    archived: 'Este fondo está archivado y sus datos no se pueden cambiar.',
  },
};
