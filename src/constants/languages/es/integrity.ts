import type {integrity as english} from '../en/integrity';
import type {Translation} from '../Translation';

export const integrity: Translation<typeof english> = {
  title: 'Informe',
  subtitle: 'de integridad',
  verified: 'Nada se cambió ni se borró desde que se registró.',
  awaitingCheck:
    'Este teléfono no encontró ningún fallo y espera a que el servidor termine la comprobación.',
  pendingDrafts_one:
    'Este teléfono tiene {{count}} movimiento por sincronizar. El resto del registro está verificado.',
  pendingDrafts_other:
    'Este teléfono tiene {{count}} movimientos por sincronizar. El resto del registro está verificado.',
  causes: {
    changed: 'El movimiento #{{seq}} se cambió después de registrarse.',
    unlinked: 'El movimiento #{{seq}} ya no enlaza con el anterior.',
    deleted: 'Falta el movimiento #{{seq}} en el registro.',
    repeated: 'Hay más de un movimiento con el número #{{seq}}.',
    pastHead:
      'El movimiento #{{seq}} está después del punto donde el registro dice terminar.',
    rewritten: 'El registro se reescribió en el movimiento #{{seq}} o antes.',
    terms:
      'Las condiciones, el estado o las personas del fondo se cambiaron sin un movimiento en el registro.',
    forbidden:
      'El movimiento #{{seq}} no estaba permitido. El fondo se cambió fuera de Tallypot para poder registrarlo.',
    unsealed: 'El registro se amplió o se reescribió fuera de Tallypot.',
    vanished: 'Este fondo ha desaparecido del servidor.',
  },
  firstFailingEntry: 'Primer movimiento con fallo',
  kind: 'Tipo de fallo',
  kinds: {
    gap: 'Hueco',
    link: 'Enlace roto',
    content: 'Contenido distinto',
    headMismatch: 'Faltan datos',
  },
  latestEntry: 'Último movimiento',
  fingerprint: 'Huella',
  lastChecked: 'Comprobado',
  headings: {
    changed: 'Qué cambió en el {{entry}}',
    deleted: 'Borrado, tal como lo vio este teléfono: {{entry}}',
    added: 'Añadido desde la última verificación: {{entry}}',
    noOriginal: 'Tal como está ahora: {{entry}}',
    terms: 'Qué cambió en el fondo',
    founding: 'Qué cambió en las condiciones iniciales del fondo',
    organizers: 'Qué cambió en los roles',
    head: 'Qué cambió al final del registro',
  },
  expected: {device: 'Este teléfono vio', chain: 'El registro dice'},
  current: 'Ahora dice',
  emptyValue: '(vacío)',
  fields: {
    name: 'Nombre',
    description: 'Descripción',
    targetMinor: 'Objetivo',
    currency: 'Moneda',
    deadline: 'Fecha límite',
    status: 'Estado',
    organizers: 'Organizadores',
  },
  fundStatus: {active: 'Activo', archived: 'Archivado'},
  truncated:
    'Estas son las primeras {{shownCount}} de {{totalCount}} diferencias.',
  unknownEntry:
    'Tallypot no puede saber qué movimientos son auténticos. Empieza por el más reciente y comprueba cada uno con quien lo registró.',
  noOriginal:
    'Este teléfono no tiene una copia anterior de lo que cambió. Pide a alguien que ya tuviera el fondo en su teléfono que envíe sus pruebas.',
  aboutVerified: 'Qué significa Verificado',
  nextSteps: 'Qué puede hacer el grupo',
  advice: {
    meaning:
      'Verificado significa que el registro no se ha alterado. No demuestra que el dinero llegara ni que se gastara como se registró.',
    fingerprint:
      'Dos teléfonos que muestran la misma huella tienen los mismos movimientos. La huella cambia con cada movimiento nuevo.',
    review:
      'Todos en el fondo ven este aviso. Revisa con el grupo lo que cambió antes de confiar en los totales.',
    restore:
      'Pide a quien administra tu servidor de Tallypot que restaure el registro tal como estaba y el aviso desaparecerá. Si no puede, exporta el registro y crea un fondo nuevo.',
    forbidden:
      'Un movimiento no se puede sacar del registro, así que este aviso no desaparecerá. Exporta el registro y crea un fondo nuevo.',
    forked:
      'Se registraron movimientos nuevos en lugar de los borrados, así que restaurar no quitará este aviso. Exporta el registro y crea un fondo nuevo.',
    vanished:
      'Este teléfono conserva su propia copia. Expórtala ahora para que el grupo tenga el registro.',
  },
  exportRecord: 'Exportar el registro',
  startNewFund: 'Crear un fondo nuevo',
  forget: {
    action: 'Quitar de este teléfono',
    title: '¿Quitar {{name}} de este teléfono?',
    message:
      'Puede que sea la última copia del registro y no se podrá recuperar. Expórtala antes.',
    confirm: 'Quitar',
  },
  shareEvidence: 'Enviar pruebas',
  evidence: {
    title: 'Informe de integridad de Tallypot: {{name}}',
    device: 'Este teléfono vio {{expected}}; ahora dice {{current}}',
    chain: 'El registro dice {{expected}}; ahora dice {{current}}',
  },
  recheck: 'Comprobar',
  recheckState: {
    offline: 'Necesitas conexión para comprobar de nuevo.',
    running: 'Descargando y comprobando cada movimiento…',
    failed:
      'La comprobación no pudo terminar. Tallypot seguirá intentándolo, o puedes comprobar ahora.',
    finished: 'Comprobación terminada.',
  },
};
