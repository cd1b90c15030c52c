export * from './bitmap';
export * from './concatenateBytes';
export * from './drawing';
export * from './escPos';
export type { SkiaApi } from './skiaApi';
export * from './skiaRasterizer';
