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
    unconfirmed:
      'El movimiento #{{seq}}, tal como lo vio este teléfono, ya no está en el registro. El servidor no puede confirmar que fuera auténtico.',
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
    forbidden: 'No permitido: {{entry}}',
    newest: 'El movimiento más reciente: {{entry}}',
    terms: 'Qué cambió en el fondo',
    founding: 'Qué cambió en las condiciones iniciales del fondo',
    organizers: 'Qué cambió en los roles',
    head: 'Qué cambió al final del registro',
  },
  expected: {device: 'Este teléfono vio', chain: 'El registro dice'},
  current: 'Ahora dice',
  emptyValue: '(vacío)',
  organizers: 'Organizadores',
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
    notShared:
      'Puede que los demás no vean este aviso. Envía las pruebas y compruébalas con las personas que aparecen en ellas.',
    pauseRecording:
      'Si puedes, no registres nada hasta que se arregle. Un movimiento nuevo puede hacer que el aviso sea permanente.',
    restore:
      'Pide a quien administra tu servidor de Tallypot que deshaga el cambio sin perder ningún movimiento auténtico y comprueba de nuevo. Si el aviso sigue, exporta el registro y crea un fondo nuevo.',
    unsealed:
      'Pide a quien administra tu servidor de Tallypot que deshaga el cambio. Aun así, un teléfono que recibió un movimiento falso antes del aviso conserva el aviso. Si sigue, exporta el registro y crea un fondo nuevo.',
    unconfirmed:
      'Este teléfono recuerda lo que vio, así que quitar un movimiento falso no borra el aviso aquí. El grupo puede seguir usando el fondo, o exportar el registro y crear uno nuevo.',
    forbidden:
      'Tallypot nunca saca un movimiento del registro, así que cuenta con que este aviso seguirá. Exporta el registro y crea un fondo nuevo.',
    forked:
      'Otros movimientos ocupan el lugar de los borrados. Si alguno es auténtico, restaurar no quitará este aviso. Exporta el registro y crea un fondo nuevo.',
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
