export type {ColorName, Tone} from './colors';
export * from './defineStyles';
export * from './metrics';
export * from './themes';
export * from './typography';
