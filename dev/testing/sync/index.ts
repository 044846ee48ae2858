export * from './drafts';
export * from './ServerStub';
export * from './TestDevice';
