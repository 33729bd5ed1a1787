export type * from './client.ts';
export * from './describe-failure.ts';
