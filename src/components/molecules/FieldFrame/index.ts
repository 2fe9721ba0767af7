export * from './FieldFrame';
export * from './styles';
