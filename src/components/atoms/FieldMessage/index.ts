export * from './FieldMessage';
