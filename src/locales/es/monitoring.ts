import type { Translation } from '../translation';

export const monitoring: Translation<'monitoring'> = {
  title: 'Vigilancia',
  lastData: 'Últimos datos: {{time}}',
  noData: 'Aún no hay datos',
  sources: {
    lightning: 'Rayos, con una precisión de unos {{distance}}',
    forecast: 'Previsiones, en una malla de unos {{distance}}',
    live: 'Activa',
    down: 'Sin datos',
    uncovered: 'Riesgos que ninguna fuente cubre aquí',
  },
  forecast: {
    title: 'Próximas 12 horas',
    expected: 'Previsión: {{start}} – {{end}}',
    notExpected: 'No se prevé',
    notCovered: 'Se desconoce: la fuente no lo cubre aquí',
  },
  checks: {
    title: 'Tras la tormenta',
    counterIncrease: 'El contador ha aumentado',
  },
  readings: {
    strike_count: 'Impactos',
    earth_ohm: 'Toma de tierra',
    fault: 'Fallo',
  },
  sensors: {
    title: 'Sensores',
    pair: 'Vincular un sensor',
    empty:
      'Vincule un contador de rayos o un monitor de tierra conectado para seguir esta instalación entre inspecciones.',
    chart: 'Gráfico',
    faultSince: 'Detección: {{time}}',
    unmatchedTitle: 'El último mensaje no tenía ninguna lectura válida',
    unmatchedFields: 'Compare los ajustes del sensor con los campos recibidos: {{fields}}',
    emptyPayload: 'No tenía campos. Revise el decodificador (payload formatter) del dispositivo.',
    tested: 'La conexión funciona. Mensaje simulado recibido: {{time}}',
  },
  editor: {
    title: 'Ajustes del sensor',
    name: 'Nombre del sensor',
    connection: 'Conexión',
    thingsStack: 'LoRaWAN, mediante The Things Stack',
    json: 'JSON, desde el dispositivo o su plataforma',
    euiHint: 'Impreso en la etiqueta del dispositivo.',
    invalidEui: 'Introduzca 16 caracteres, de 0 a 9 y de A a F.',
    fields: 'Nombres de los campos',
    fieldsHint:
      'Escriba cada nombre tal como aparece en los mensajes del sensor, por ejemplo «pulse». No cambie los que no envía.',
  },
  key: {
    create: 'Vincular y mostrar la clave',
    title: 'Esta clave solo se muestra una vez',
    message:
      'Cópiela o compártala antes de salir. Quien la tenga puede enviar lecturas de esta instalación.',
    thingsStack:
      'En The Things Stack, añada un webhook JSON personalizado con esta dirección y esta cabecera, y active los mensajes «uplink».',
    json: 'Haga que el dispositivo envíe sus lecturas JSON (POST) a esta dirección con esta cabecera, al menos una vez al día.',
    url: 'Dirección',
    header: 'Cabecera Authorization',
  },
  revocation: {
    action: 'Quitar y revocar la clave',
    title: '¿Quitar {{name}}?',
    message:
      'Su clave deja de funcionar de inmediato y sus gráficos desaparecen. Los valores del contador y las alertas anteriores quedan en el historial del sitio.',
  },
  health: {
    title: 'Fuentes de datos',
    expectedInterval: 'Se considera caída tras',
    gap: 'Datos ausentes',
    failures: {
      unreachable: 'La fuente no respondió correctamente',
      unauthorized: 'La fuente rechazó las credenciales del servidor',
      throttled: 'La cuota de solicitudes está agotada',
      malformed: 'No se pudieron leer los datos de la fuente',
    },
    missing: {
      lightning: 'Ninguna fuente de rayos',
      forecast: 'Ninguna fuente de previsiones',
      message:
        'Los sitios no están cubiertos hasta que se defina una en la configuración del servidor.',
    },
  },
};
