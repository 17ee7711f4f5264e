export * from './calendar';
export * from './tag-uid';
export * from './text';
export * from './units';
export * from './vocabulary';
export * from './zone';
